export { PlannedMatingScreen as default } from '@/features/breeding/planned-mating-screen.tsx';
