export { SignedOutLayout as default } from '@/features/startup/signed-out-layout.tsx';
