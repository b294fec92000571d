export { GroupsScreen as default } from '@/features/dogs/groups-screen.tsx';
