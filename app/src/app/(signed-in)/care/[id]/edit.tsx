export { EditCareScreen as default } from '@/features/care/editor-screens.tsx';
