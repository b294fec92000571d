export { FeedScreen as default } from '@/features/social/feed-screen.tsx';
