export { EditResultScreen as default } from '@/features/results/editor-screens.tsx';
