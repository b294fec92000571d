import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DogScreen } from '@/features/dogs/dog-screen.tsx';
import { EditResultScreen, NewResultScreen } from '@/features/results/editor-screens.tsx';
import { createFemaleRenderer, STUD } from '../pedigree/fixtures.ts';
import { fillField, pressButton, pressDialogButton } from '../support/actions.ts';
import { createPage } from '../support/stub-api.ts';

const RESULT = {
  id: 'result',
  kind: 'competition',
  date: '2026-03-14',
  event: 'Concours de Lozère',
  points: null,
  placing: 2,
  grade: null,
  judgeNotes: null,
};

const renderForFemale = createFemaleRenderer();

test('a placing is listed as an ordinal', async () => {
  const responses = { 'GET /dogs/:id/results': createPage(RESULT) };
  await renderForFemale(<DogScreen />, { tab: 'results' }, responses);

  expect(await screen.findByText('2nd place')).toBeOnTheScreen();
});

test('a result needs the name of its event', async () => {
  await renderForFemale(<NewResultScreen />);

  await pressButton('Save');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('the event saved for one dog is offered for the next', async () => {
  const route = 'PUT /dogs/:id/results/:resultId';
  const { getPath } = await renderForFemale(<NewResultScreen />, {}, { [route]: RESULT });
  await fillField('Event name', RESULT.event);
  await pressButton('Save');
  await waitFor(() => expect(getPath()).toBe('/'));

  await act(async () => router.navigate(`/screen?id=${STUD.id}`));
  await pressButton(/Same event as last time/);

  expect(screen.getByLabelText('Event name')).toHaveDisplayValue(RESULT.event);
  expect(screen.getByRole('button', { name: 'Date: 14 March 2026' })).toBeOnTheScreen();
});

test('a result is deleted after confirmation', async () => {
  const route = 'DELETE /dogs/:id/results/:resultId';
  const responses = { 'GET /dogs/:id/results/:resultId': RESULT, [route]: null };
  const { api } = await renderForFemale(<EditResultScreen />, { resultId: RESULT.id }, responses);

  await pressButton('Delete');
  await pressDialogButton('Delete this result?', 'Delete');

  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
});
