export { SavedPlacesScreen as default } from '@/features/places/saved-places-screen.tsx';
