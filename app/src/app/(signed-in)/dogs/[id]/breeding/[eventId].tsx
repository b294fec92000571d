export { EditEventScreen as default } from '@/features/breeding/editor-screens.tsx';
