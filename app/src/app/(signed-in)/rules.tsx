export { RulesScreen as default } from '@/features/social/rules-screen.tsx';
