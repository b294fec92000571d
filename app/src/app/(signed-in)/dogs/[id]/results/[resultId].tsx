export { EditResultScreen as default } from '@/features/results/result-screens.tsx';
