export { DogScreen as default } from '@/features/dogs/dog-screen.tsx';
