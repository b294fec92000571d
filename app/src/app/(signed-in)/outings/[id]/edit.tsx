export { EditOutingScreen as default } from '@/features/outings/editor/edit-outing-screen.tsx';
