export { NewResultScreen as default } from '@/features/results/editor-screens.tsx';
