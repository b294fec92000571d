export { NewEventScreen as default } from '@/features/breeding/editor-screens.tsx';
