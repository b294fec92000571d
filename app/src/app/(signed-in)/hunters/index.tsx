export { HunterSearchScreen as default } from '@/features/social/hunter-search-screen.tsx';
