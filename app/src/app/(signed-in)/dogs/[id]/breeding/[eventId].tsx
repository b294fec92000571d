export { EditEventScreen as default } from '@/features/breeding/event-screens.tsx';
