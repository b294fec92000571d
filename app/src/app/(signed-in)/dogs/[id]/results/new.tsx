export { NewResultScreen as default } from '@/features/results/result-screens.tsx';
