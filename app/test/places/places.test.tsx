import { screen, userEvent } from '@testing-library/react-native';
import { PlacePicker } from '@/features/places/place-picker.tsx';
import { SavedPlacesScreen } from '@/features/places/saved-places-screen.tsx';
import { renderScreen } from '../support/render-screen.tsx';
import { createPage } from '../support/stub-api.ts';

const commune = { name: 'Les Vans', commune: null, department: '07', lat: 44.4, lon: 4.13 };
const wood = { ...commune, name: 'Païolive', commune: 'Les Vans' };
const api = {
  'GET /places': createPage({ ...commune, source: 'gazetteer', departmentName: 'Ardèche' }),
  'GET /saved-places': createPage({ ...wood, id: 'wood' }),
  'PUT /saved-places/:id': ({ params, body }) => ({ ...body, id: params.id }),
};

async function renderPicker() {
  const onSelect = jest.fn();
  return {
    onSelect,
    ...(await renderScreen(<PlacePicker onSelect={onSelect} onClose={() => {}} />, { api })),
  };
}

test('a commune is picked with its coordinates', async () => {
  const { onSelect } = await renderPicker();

  await userEvent.press(await screen.findByText('Ardèche (07)'));

  expect(onSelect).toHaveBeenCalledWith(commune);
});

test('a name used as typed has no coordinates', async () => {
  const { onSelect } = await renderPicker();

  await userEvent.paste(await screen.findByRole('searchbox'), 'Bouillon');
  await userEvent.press(await screen.findByText('Use “Bouillon” as typed'));

  expect(onSelect).toHaveBeenCalledWith({
    name: 'Bouillon',
    commune: null,
    department: null,
    lat: null,
    lon: null,
  });
});

test('a new place takes the coordinates of its commune', async () => {
  const { onSelect } = await renderPicker();

  await userEvent.paste(await screen.findByRole('searchbox'), 'Le Serre');
  await userEvent.press(await screen.findByText('Add “Le Serre” to my places'));
  await userEvent.press(await screen.findByText('Choose the commune'));
  await userEvent.press(await screen.findByText('Ardèche (07)'));
  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(onSelect).toHaveBeenCalledWith({ ...wood, name: 'Le Serre' });
});

test('offline, saved places are still found', async () => {
  const { setOnline } = await renderPicker();
  await screen.findByText('Ardèche (07)');
  await setOnline(false);

  await userEvent.paste(screen.getByRole('searchbox'), 'paio');

  expect(await screen.findByText('Païolive')).toBeOnTheScreen();
});

test('deleting a saved place asks first', async () => {
  await renderScreen(<SavedPlacesScreen />, { api });

  await userEvent.press(await screen.findByRole('button', { name: 'Delete Païolive' }));

  expect(await screen.findByText('Delete Païolive?')).toBeOnTheScreen();
});
