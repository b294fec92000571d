export { CrashScreen as ErrorBoundary } from '@/features/startup/crash-screen.tsx';
export { RootLayout as default } from '@/features/startup/root-layout.tsx';
