export { PackScreen as default } from '@/features/dogs/pack-screen.tsx';
