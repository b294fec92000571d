export { RepeatCareScreen as default } from '@/features/care/editor-screens.tsx';
