export { EditDogScreen as default } from '@/features/dogs/edit-dog-screen.tsx';
