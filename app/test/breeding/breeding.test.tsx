import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EditEventScreen, NewEventScreen } from '@/features/breeding/editor-screens.tsx';
import { PlannedMatingScreen } from '@/features/breeding/planned-mating-screen.tsx';
import { DogScreen } from '@/features/dogs/dog-screen.tsx';
import { createFemaleRenderer, FEMALE, INBREEDING, STUD } from '../pedigree/fixtures.ts';
import { pressButton, pressDialogButton, setSwitch } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createErrorResponse, type StubResponses } from '../support/stub-api.ts';
import { createPushService } from '../support/test-push.ts';

function createBreeding(...entries: [kind: string, date: string, details?: object][]) {
  const events = entries.map(([kind, date, details]) => ({
    id: date,
    kind,
    date,
    sireId: null,
    puppies: [],
    ...details,
  }));
  return { events, alerts: [], missedHeat: null, isMuted: false };
}

const renderForFemale = createFemaleRenderer({
  'GET /dogs/:id/breeding': createBreeding(),
  'GET /dogs/:id/planned-matings/:sireId': INBREEDING,
});

function renderBreedingTab(breeding: object, responses: StubResponses = {}) {
  const allResponses = { 'GET /dogs/:id/breeding': breeding, ...responses };
  return renderForFemale(<DogScreen />, { tab: 'breeding' }, allResponses);
}

test.each([
  ['heat', '2027-01-02', 'Favourable period in 4 days'],
  ['heat', '2026-12-27', 'Favourable until 10 January'],
  ['heat', '2026-11-01', 'Next heat around 30 April'],
  ['heat', '2026-08-01', 'Next heat in about 20 days'],
  ['heat', '2026-07-10', 'Heat expected since 6 January'],
  ['mating', '2026-11-30', 'Whelping in 19 to 29 days'],
  ['mating', '2026-11-05', 'Whelping any day now'],
])('a %s on %s gives the headline "%s"', async (kind, date, expectedHeadline) => {
  await renderBreedingTab(createBreeding([kind, date]));

  expect(await screen.findByText(expectedHeadline)).toBeOnTheScreen();
});

test('a pregnancy shows its day, the sire and the inbreeding', async () => {
  const sire = { sireId: STUD.id, sireName: STUD.name };
  await renderBreedingTab(createBreeding(['mating', '2026-11-30', sire]));

  expect(await screen.findByText('Day 39 · by Néron · inbreeding 12.5%')).toBeOnTheScreen();
});

test('a second mating takes the sire of the first', async () => {
  const route = 'PUT /dogs/:id/breeding/:eventId';
  const breeding = createBreeding(['mating', '2027-01-06', { sireId: STUD.id }]);
  const responses = { 'GET /dogs/:id/breeding': breeding, [route]: breeding };
  const { api } = await renderForFemale(<NewEventScreen />, { kind: 'mating' }, responses);

  await pressButton('Save');

  expect((await api.waitForRequest(route)).body).toMatchObject({ sireId: STUD.id });
});

test('a missed heat is offered in the middle of the long interval', async () => {
  const missedHeat = { from: '2025-06-30', to: '2026-06-25' };
  const breeding = { ...createBreeding(['heat', missedHeat.to]), missedHeat };
  const { getPath } = await renderBreedingTab(breeding);

  await pressButton('Yes, add it');

  expect(getPath()).toContain('kind=heat&date=2025-12-27');
});

test('the switch mutes the alerts', async () => {
  const breeding = createBreeding(['heat', '2027-01-02']);
  await renderBreedingTab(breeding, {
    'PATCH /dogs/:id/breeding': ({ body }) => ({ ...breeding, ...(body as object) }),
  });

  await setSwitch('Alerts', false);

  expect(await screen.findByLabelText('Muted alert on 12 January')).toBeOnTheScreen();
});

test('a litter is recorded without typing, under the initial of its year', async () => {
  const route = 'PUT /dogs/:id/breeding/:eventId';
  const responses = { [route]: createBreeding() };
  const { api } = await renderForFemale(<NewEventScreen />, { kind: 'whelping' }, responses);

  await pressButton('Add a male');
  await pressButton('Add a female');
  await pressButton('Save');

  const puppies = [
    { name: 'C1', sex: 'm' },
    { name: 'C2', sex: 'f' },
  ];
  await waitFor(() => expect(api.getRequests(route)).toMatchObject([{ body: { puppies } }]));
});

test('a corrected litter names the other pedigrees that it changes', async () => {
  await renderForFemale(
    <EditEventScreen />,
    { eventId: '2027-01-02' },
    {
      'GET /dogs/:id/breeding': createBreeding(['whelping', '2027-01-02']),
      'PUT /dogs/:id/breeding/:eventId': () =>
        createErrorResponse(409, 'changes_other_pedigrees', { dogNames: ['Domino'] }),
    },
  );

  await pressButton('Save');

  expect(await screen.findByText(/also applies to: Domino/)).toBeOnTheScreen();
});

test('the notification permission is requested once there is an alert', async () => {
  const push = createPushService('askable');
  const alerts = [{ kind: 'mating', date: '2027-01-18' }];
  await renderScreen(<NewEventScreen />, {
    params: { id: FEMALE.id },
    device: { push },
    api: {
      'GET /dogs/:id': FEMALE,
      'GET /dogs/:id/breeding': createBreeding(),
      'PUT /dogs/:id/breeding/:eventId': { ...createBreeding(), alerts },
    },
  });
  await screen.findByText(FEMALE.name);

  await pressButton('Save');

  await waitFor(() => expect(push.requestPermission).toHaveBeenCalledTimes(1));
});

test.each([
  ['an event', createBreeding()],
  ['an event that is already deleted', () => createErrorResponse(404, 'not_found')],
])('deleting %s returns to the previous screen', async (_name, response) => {
  const { getPath } = await renderForFemale(
    <EditEventScreen />,
    { eventId: '2027-01-02' },
    {
      'GET /dogs/:id/breeding': createBreeding(['heat', '2027-01-02']),
      'DELETE /dogs/:id/breeding/:eventId': response,
    },
  );

  await pressButton('Delete');
  await pressDialogButton('Delete this heat?', 'Delete');

  await waitFor(() => expect(getPath()).toBe('/'));
});

test('a planned mating shows the inbreeding of the litter', async () => {
  await renderForFemale(<PlannedMatingScreen />);

  await pressButton('Sire: Choose the sire');
  fireEvent.press(await screen.findByText('Sire of Tambour'));

  expect(await screen.findByLabelText('Litter’s inbreeding')).toHaveTextContent(/12\.5%/);
});
