export { TeamTabScreen as default } from '@/features/teams/team-tab-screen.tsx';
