export { HomeRedirect as default } from '@/features/startup/home-redirect.tsx';
