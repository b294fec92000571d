export { SeasonScreen as default } from '@/features/seasons/review/season-screen.tsx';
