export { NewMeetScreen as default } from '@/features/meets/meet-editor.tsx';
