export { OutingDetailScreen as default } from '@/features/outings/detail/outing-detail-screen.tsx';
