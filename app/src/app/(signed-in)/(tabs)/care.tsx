export { CareScreen as default } from '@/features/care/care-screen.tsx';
