export { OutingsScreen as default } from '@/features/outings/list/outings-screen.tsx';
