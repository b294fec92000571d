export { NewEventScreen as default } from '@/features/breeding/event-screens.tsx';
