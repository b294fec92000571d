export { EditMeetScreen as default } from '@/features/meets/meet-editor.tsx';
