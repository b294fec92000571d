export { NewCareScreen as default } from '@/features/care/editor-screens.tsx';
