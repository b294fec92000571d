import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { EditEventScreen, NewEventScreen } from '@/features/breeding/editor-screens.tsx';
import { PlannedMatingScreen } from '@/features/breeding/planned-mating-screen.tsx';
import { DogScreen } from '@/features/dogs/dog-screen.tsx';
import { AncestorScreen } from '@/features/pedigree/ancestor-screen.tsx';
import { EditResultScreen, NewResultScreen } from '@/features/results/editor-screens.tsx';
import { pressButton } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { type StubResponses, createErrorResponse } from '../support/stub-api.ts';

const FEMALE = {
  id: 'sonate',
  name: 'Sonate',
  sex: 'f',
  isOwn: true,
  status: 'hunting',
  teamIds: [],
};
const STUD = { id: 'neron', name: 'Néron', sex: 'm', studbookNo: null, childName: 'Tambour' };
const INBREEDING = {
  inbreeding: 0.125,
  generationCount: 2,
  completeGenerationCount: 1,
  commonAncestorNames: ['Néron'],
};
const PEDIGREE = {
  ...INBREEDING,
  isOwn: true,
  slots: [3, 5].map((slot) => ({ slot, name: 'Néron', ancestorId: STUD.id, isRepeated: true })),
};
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

function renderForFemale(
  element: ReactElement,
  params: object = {},
  responses: StubResponses = {},
) {
  return renderScreen(element, {
    params: { id: FEMALE.id, ...params },
    api: {
      'GET /dogs': { items: [FEMALE], next: null },
      'GET /dogs/:id': FEMALE,
      'GET /dogs/:id/pedigree': PEDIGREE,
      'GET /dogs/:id/breeding': createBreeding(),
      'GET /dogs/:id/planned-matings/:sireId': INBREEDING,
      'GET /ancestors': { items: [STUD], next: null },
      ...responses,
    },
  });
}

async function confirmDeletion(question: string) {
  const dialog = within(await screen.findByLabelText(question));
  fireEvent.press(dialog.getByRole('button', { name: 'Delete' }));
}

describe('pedigree', () => {
  test('a repeated ancestor is marked in each of its slots', async () => {
    await renderForFemale(<DogScreen />, { tab: 'pedigree' });

    expect(await screen.findAllByLabelText(/Néron, repeated ancestor/)).toHaveLength(2);
  });

  test('an edit that reaches other dogs is not sent again when the owner declines', async () => {
    const route = 'PUT /dogs/:id/pedigree/:slot';
    const refuseEdit = () =>
      createErrorResponse(409, 'changes_other_pedigrees', { dogNames: ['Uno'] });
    const { api } = await renderForFemale(
      <DogScreen />,
      { tab: 'pedigree' },
      { [route]: refuseEdit },
    );

    await pressButton('Sire: unknown');
    fireEvent.press(await screen.findByText('Sire of Tambour'));
    await pressButton('Cancel');

    await waitFor(() => expect(screen.getByLabelText('Sire: unknown')).not.toBeBusy());
    expect(api.getRequests(route)).toMatchObject([{ query: { onlyFor: FEMALE.id } }]);
  });

  test('a teammate reads the pedigree, and has no Results or Breeding tab', async () => {
    await renderForFemale(
      <DogScreen />,
      { tab: 'pedigree' },
      {
        'GET /dogs/:id': { ...FEMALE, isOwn: false },
        'GET /dogs/:id/pedigree': { isOwn: false, slots: [{ slot: 1, name: 'Néron' }] },
      },
    );

    expect(await screen.findByRole('group', { name: 'Sire: Néron' })).toBeOnTheScreen();
    expect(screen.queryByText(/^(Results|Breeding)$/)).toBeNull();
  });

  test('deleting an ancestor leaves its screen', async () => {
    const { getPath } = await renderForFemale(
      <AncestorScreen />,
      { id: STUD.id },
      {
        'GET /ancestors/:id': STUD,
        'GET /ancestors/:id/pedigree': { ...PEDIGREE, slots: [] },
        'DELETE /ancestors/:id': null,
      },
    );

    await pressButton('More actions');
    await pressButton('Delete Néron');
    await confirmDeletion('Delete Néron?');

    await waitFor(() => expect(getPath()).toBe('/'));
  });
});

describe('results', () => {
  test('a placing is listed as an ordinal', async () => {
    const responses = { 'GET /dogs/:id/results': { items: [RESULT], next: null } };
    await renderForFemale(<DogScreen />, { tab: 'results' }, responses);

    expect(await screen.findByText('2nd place')).toBeOnTheScreen();
  });

  test('a result needs the name of its event', async () => {
    await renderForFemale(<NewResultScreen />);

    await pressButton('Save');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  test('a result is deleted after a question', async () => {
    const route = 'DELETE /dogs/:id/results/:resultId';
    const responses = { 'GET /dogs/:id/results/:resultId': RESULT, [route]: null };
    const { api } = await renderForFemale(<EditResultScreen />, { resultId: RESULT.id }, responses);

    await pressButton('Delete');
    await confirmDeletion('Delete this result?');

    await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  });
});

describe('breeding', () => {
  function renderBreedingTab(breeding: object, responses: StubResponses = {}) {
    const allAnswers = { 'GET /dogs/:id/breeding': breeding, ...responses };
    return renderForFemale(<DogScreen />, { tab: 'breeding' }, allAnswers);
  }

  test.each([
    ['heat', '2027-01-02', 'Favourable period in 4 days'],
    ['heat', '2026-12-27', 'Favourable until 10 January'],
    ['heat', '2026-11-01', 'Next heat in about 112 days'],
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

    fireEvent(await screen.findByLabelText('Alerts'), 'valueChange', false);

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
    const requestPermission = jest.fn().mockResolvedValue('granted');
    const getPermission = jest.fn().mockResolvedValue('askable');
    const alerts = [{ kind: 'mating', date: '2027-01-18' }];
    await renderScreen(<NewEventScreen />, {
      params: { id: FEMALE.id },
      device: {
        push: { getPermission, requestPermission, getToken: jest.fn(), subscribe: jest.fn() },
      },
      api: {
        'GET /dogs/:id': FEMALE,
        'GET /dogs/:id/breeding': createBreeding(),
        'PUT /dogs/:id/breeding/:eventId': { ...createBreeding(), alerts },
      },
    });
    await screen.findByText(FEMALE.name);

    await pressButton('Save');

    await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
  });

  test('deleting an event returns to the previous screen', async () => {
    const { getPath } = await renderForFemale(
      <EditEventScreen />,
      { eventId: '2027-01-02' },
      {
        'GET /dogs/:id/breeding': createBreeding(['heat', '2027-01-02']),
        'DELETE /dogs/:id/breeding/:eventId': createBreeding(),
      },
    );

    await pressButton('Delete');
    await confirmDeletion('Delete this heat?');

    await waitFor(() => expect(getPath()).toBe('/'));
  });

  test('a planned mating shows the inbreeding of the litter', async () => {
    await renderForFemale(<PlannedMatingScreen />);

    await pressButton('Sire: Choose the sire');
    fireEvent.press(await screen.findByText('Sire of Tambour'));

    expect(await screen.findByLabelText('Litter’s inbreeding')).toHaveTextContent(/12\.5%/);
  });
});
