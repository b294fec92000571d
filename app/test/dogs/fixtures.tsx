import { DogScreen } from '@/features/dogs/dog-screen.tsx';
import { createDogView } from '../support/dog-views.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createPage, type StubResponses } from '../support/stub-api.ts';

export const tambour = createDogView({ birthDate: '2022-04-03', chip: '250269801234567' });
export const ulysse = createDogView({
  name: 'Ulysse',
  status: 'resting',
  restingUntil: '2027-01-20',
  isAvailable: false,
});
export const venus = createDogView({ name: 'Vénus', status: 'rehomed', isAvailable: false });
export const sultan = createDogView({
  name: 'Sultan',
  isOwn: false,
  ownerName: 'Rallye du Tanargue',
});
export const puppy = createDogView({ name: 'Baron', birthDate: '2026-11-20' });
export const ratings = {
  season: 2026,
  speed: 1,
  closeWork: 3,
  bay: 5,
  trailing: 4,
  starter: 3,
  stamina: null,
};

export const packApi = {
  'GET /dogs': createPage(tambour, ulysse, venus, sultan),
  'GET /dog-groups': createPage(),
};

export function renderProfile(dog: { id: string }, tab: string, api: StubResponses = {}) {
  return renderScreen(<DogScreen />, {
    params: { id: dog.id, tab },
    api: {
      ...packApi,
      'GET /dogs/:id': dog,
      'GET /dogs/:id/aptitudes': createPage(ratings),
      ...api,
    },
  });
}
