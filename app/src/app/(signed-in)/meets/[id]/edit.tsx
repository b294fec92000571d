export { EditMeetScreen as default } from '@/features/meets/editor-screens.tsx';
