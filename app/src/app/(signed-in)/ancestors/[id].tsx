export { AncestorScreen as default } from '@/features/pedigree/ancestor-screen.tsx';
