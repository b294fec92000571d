export { NewMeetScreen as default } from '@/features/meets/editor-screens.tsx';
