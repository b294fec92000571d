export { GroupScreen as default } from '@/features/dogs/group-screen.tsx';
