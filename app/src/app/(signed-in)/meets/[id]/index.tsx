export { MeetScreen as default } from '@/features/meets/meet-screen.tsx';
