import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { OutingDetailScreen } from '@/features/outings/detail/outing-detail-screen.tsx';
import { createEditDraft } from '@/features/outings/drafts/draft.ts';
import { EditOutingScreen } from '@/features/outings/editor/edit-outing-screen.tsx';
import { NewOutingScreen } from '@/features/outings/editor/new-outing-screen.tsx';
import { OutingsScreen } from '@/features/outings/list/outings-screen.tsx';
import { createLocalCollection } from '@/lib/local-collection.ts';
import { fillField, pressButton, pressByRole } from '../support/actions.ts';
import { createDogView } from '../support/dog-views.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createErrorResponse, createFieldErrorResponse, createPage } from '../support/stub-api.ts';
import { TEST_ACCOUNT } from '../support/test-account.ts';
import { openMigratedDatabase, simulateSlowDisk } from '../support/test-database.ts';
import {
  acceptSave,
  createOutingDog,
  createOutingView,
  DELETE_ROUTE,
  SAVE_ROUTE,
} from './fixtures.ts';

const sonate = createDogView({ name: 'Sonate' });
const tambour = createDogView({ name: 'Tambour', staminaBySeason: { 2026: 4 } });
const restingDog = createDogView({ name: 'Ulysse', status: 'resting', isAvailable: false });
const outing = createOutingView({
  placeName: 'Les Vans',
  lat: 44.4,
  lon: 4.1,
  game: 'wild_boar',
  story: 'Belle menée',
  visibility: 'public',
  dogs: [sonate, tambour, restingDog].map((dog) => createOutingDog(dog)),
});
const params = { id: outing.id };
const responses = {
  'GET /dogs': createPage(sonate, tambour, restingDog),
  'GET /outings': createPage(outing),
  'GET /outings/:id': outing,
  'GET /outing-filters': { seasons: [{ season: 2026, outingCount: 1 }], games: ['wild_boar'] },
  'GET /outing-suggestions': { lastOuting: outing, places: [], games: [], huntNames: [] },
  [SAVE_ROUTE]: acceptSave,
  [DELETE_ROUTE]: null,
};

function pressScore(label: string, score: number) {
  const keys = screen.getAllByLabelText(label).at(-1);
  fireEvent.press(within(keys).getByRole('radio', { name: String(score) }));
}

async function waitForSave(api, saveCount = 1) {
  return (await api.waitForRequest(SAVE_ROUTE, saveCount)).body;
}

describe('list', () => {
  test('invites a new user to log an outing', async () => {
    await renderScreen(<OutingsScreen />, { api: { 'GET /outings': createPage() } });
    expect(await screen.findByText('Log your first outing')).toBeOnTheScreen();
  });

  test('on 1 July, the review opens on the season that has just ended', async () => {
    const now = '2027-07-01T08:00:00Z';
    const { getPath } = await renderScreen(<OutingsScreen />, { api: responses, now });
    await pressButton(/Season review/);
    expect(getPath()).toBe('/seasons?season=2026');
  });

  test('asks the server for the chosen game', async () => {
    const { api } = await renderScreen(<OutingsScreen />, { api: responses });
    await pressButton('Game: All game');
    await pressByRole('radio', 'Wild boar');
    await waitFor(() =>
      expect(api.getRequests('GET /outings').at(-1).query.game).toBe('wild_boar'),
    );
  });
});

describe('editor', () => {
  async function repeatLastOuting() {
    const view = await renderScreen(<NewOutingScreen />, { api: responses });
    fireEvent.press(await screen.findByText('Les Vans · wild boar · 2 dogs'));
    return view;
  }

  test('"Same as last time" copies no visibility, story, score or resting dog', async () => {
    const { api } = await repeatLastOuting();
    await pressButton('Save');
    expect(await waitForSave(api)).toMatchObject({
      placeName: 'Les Vans',
      visibility: 'private',
      story: null,
      dogs: [sonate, tambour].map(({ id }) => ({ dogId: id, score: null })),
    });
  });

  test('marks the dog with more stamina when scores tie', async () => {
    await repeatLastOuting();
    pressScore('Score them all', 3);
    const row = screen.getByRole('checkbox', { name: /Tambour/ });
    expect(within(row).getByLabelText('Best dog')).toBeOnTheScreen();
  });

  test('scoring the others keeps a score given to one dog', async () => {
    const { api } = await repeatLastOuting();
    pressScore('Score of Sonate', 0);
    pressScore('Score the others', 3);
    await pressButton('Save');
    expect((await waitForSave(api)).dogs).toMatchObject([{ score: 0 }, { score: 3 }]);
  });

  test('a dog that is deselected and selected again keeps its score', async () => {
    await repeatLastOuting();
    pressScore('Score of Sonate', 4);
    await pressByRole('checkbox', /Sonate/);
    expect(screen.queryByDisplayValue('4')).toBeNull();
    await pressByRole('checkbox', /Sonate/);
    expect(screen.getByDisplayValue('4')).toBeOnTheScreen();
  });

  test('a tap on a row that does not yet show its selection keeps the dog selected', async () => {
    await renderScreen(<NewOutingScreen />, { api: responses });
    const repeatButton = await screen.findByRole('button', { name: /Same as last time/ });
    const checkbox = await screen.findByRole('checkbox', { name: /Sonate/ });

    // One `act`, so that nothing renders between the two taps.
    await act(async () => {
      fireEvent.press(repeatButton);
      fireEvent.press(checkbox);
    });

    expect(screen.getByRole('checkbox', { name: /Sonate/ })).toBeChecked();
  });

  test('at 22:30 UTC on 30 June, a new outing in Paris is dated 1 July', async () => {
    const now = '2027-06-30T22:30:00Z';
    const { api } = await renderScreen(<NewOutingScreen />, { api: responses, now });
    await pressButton('Save');
    expect((await waitForSave(api)).date).toBe('2027-07-01');
  });

  test('a typed name of a known species is stored as its key', async () => {
    const { api } = await renderScreen(<NewOutingScreen />, {
      api: responses,
      me: { language: 'fr' },
    });
    await pressButton('Autre gibier');
    await fillField('Autre espèce', ' LIEVRE');
    await pressButton('Ajouter');
    await pressButton('Enregistrer');
    expect((await waitForSave(api)).game).toBe('hare');
  });

  test('an end time before the start time is flagged', async () => {
    await renderScreen(<NewOutingScreen />, { api: responses });
    await pressButton('Times');
    for (const key of ['14', '30', '09']) await pressByRole('radio', key);
    expect(await screen.findByText('End time must be after start time.')).toBeOnTheScreen();
  });

  test('what was typed is there again after a restart', async () => {
    const { database, unmount } = await renderScreen(<NewOutingScreen />, { api: responses });
    await fillField('Story', 'Voie froide');
    await screen.findByText('Draft kept');
    unmount();
    await renderScreen(<NewOutingScreen />, { device: { openDatabase: async () => database } });
    expect(await screen.findByDisplayValue('Voie froide')).toBeOnTheScreen();
  });

  test('an autocorrection that iOS applies as the keyboard closes leaves no draft', async () => {
    const { database } = await renderScreen(<NewOutingScreen />, { api: responses });
    await fillField('Story', 'Voie froid');
    await screen.findByText('Draft kept');
    const storyField = screen.getByLabelText('Story');
    jest.spyOn(Keyboard, 'dismiss').mockImplementationOnce(() => {
      setTimeout(() => fireEvent.changeText(storyField, 'Voie froide'), 10);
    });
    simulateSlowDisk(database, 20);

    await pressButton('Save');

    const drafts = createLocalCollection(database, TEST_ACCOUNT.id, 'outing-drafts');
    await waitFor(async () => expect(await drafts.getAll()).toEqual([]), { interval: 5 });
  });

  test('the preview omits a hidden place', async () => {
    await renderScreen(<EditOutingScreen />, { api: responses, params });
    await pressButton('Visibility: Public');
    const preview = await screen.findByLabelText('What others see');
    expect(preview).toHaveTextContent(/Les Vans/);
    fireEvent.press(screen.getByText('Hide the place'));
    await waitFor(() => expect(preview).not.toHaveTextContent(/Les Vans/));
  });
});

describe('detail', () => {
  test('the weather appears by itself once the server has it', async () => {
    const weather = { tempC: 4, condition: 'fog', windKph: 12, source: 'climate' };
    const getOuting = jest.fn(() => ({ ...outing, weather }));
    getOuting.mockReturnValueOnce({ ...outing, status: 'weatherPending' });
    await renderScreen(<OutingDetailScreen />, { api: { 'GET /outings/:id': getOuting }, params });
    expect(await screen.findByText('Seasonal average')).toBeOnTheScreen();
  });

  test('picking the commune of a wood says what to type', async () => {
    const wood = { ...outing, placeName: 'Le Serre', lat: null, lon: null };
    const api = { 'GET /outings/:id': wood, 'GET /places': createPage() };
    await renderScreen(<OutingDetailScreen />, { api, params });
    await pressButton('Pick the commune');
    expect(await screen.findByText(/^No commune has this name/)).toBeOnTheScreen();
  });

  test('deleting asks first, then leaves the screen', async () => {
    const { api, getPath } = await renderScreen(<OutingDetailScreen />, { api: responses, params });
    await pressButton('More actions');
    await pressButton('Delete the outing');
    expect(api.getRequests(DELETE_ROUTE)).toEqual([]);
    await pressButton('Delete');
    await waitFor(() => expect(getPath()).toBe('/'));
    expect(api.getRequests(DELETE_ROUTE)).toHaveLength(1);
  });

  test('offline, an outing seen only in the list opens as a summary', async () => {
    const { database, unmount } = await renderScreen(<OutingsScreen />, { api: responses });
    await screen.findByText('Wild boar at Les Vans');
    unmount();
    const device = { openDatabase: async () => database, fetch: () => Promise.reject(new Error()) };
    await renderScreen(<OutingDetailScreen />, { device, params });
    expect(await screen.findByText('Wild boar at Les Vans')).toBeOnTheScreen();
  });
});

describe('refused draft', () => {
  /** Starts the app with `outing` queued; its first send gets `response`. */
  async function renderRefusedDraft(response: Response) {
    const database = await openMigratedDatabase();
    const draft = createEditDraft(outing, randomUUID);
    const queuedDraft = { ...draft, submission: draft.content, refusal: null };
    await createLocalCollection(database, TEST_ACCOUNT.id, 'outing-drafts').set(
      outing.id,
      queuedDraft,
    );
    return renderScreen(<OutingDetailScreen />, {
      params,
      api: { ...responses, [SAVE_ROUTE]: jest.fn(acceptSave).mockReturnValueOnce(response) },
      device: { openDatabase: async () => database },
    });
  }

  const current = { ...outing, revision: 5, story: 'Autre récit' };
  const createConflict = () => createErrorResponse(409, 'outing_conflict', { current });

  test('a dog that is no longer shared is named, and the rest can be saved', async () => {
    const { api } = await renderRefusedDraft(
      createFieldErrorResponse(422, 'dogs.1.dogId', 'dog_unavailable'),
    );
    await screen.findByText('Tambour was deleted or is no longer shared with you.');
    await pressButton('Save the rest');
    expect(await waitForSave(api, 2)).toMatchObject({
      story: 'Belle menée',
      dogs: [sonate, restingDog].map(({ id }) => ({ dogId: id, score: 3 })),
    });
  });

  test('a conflict names the fields that differ', async () => {
    await renderRefusedDraft(createConflict());
    await pressButton('Choose a version');
    expect(await screen.findByText('What differs: story.')).toBeOnTheScreen();
  });

  test("in a conflict, the phone's version can replace the server's", async () => {
    const { api } = await renderRefusedDraft(createConflict());
    await pressButton('Choose a version');
    await pressButton('Keep this version');
    expect(await waitForSave(api, 2)).toMatchObject({ story: 'Belle menée', revision: 5 });
  });

  test("in a conflict, the server's version can be kept", async () => {
    const { api } = await renderRefusedDraft(createConflict());
    api.responses['GET /outings/:id'] = current;
    await pressButton('Choose a version');
    await pressByRole('radio', 'Other device');
    await pressButton('Keep this version');
    await waitFor(() => expect(screen.queryByText('Not sent yet')).toBeNull());
    expect(await screen.findByText('Autre récit')).toBeOnTheScreen();
  });

  test('an edit of a deleted outing can be saved as a new one', async () => {
    const { api } = await renderRefusedDraft(createErrorResponse(404, 'not_found'));
    await pressButton('Save as a new outing');
    expect(await waitForSave(api, 2)).toMatchObject({ story: 'Belle menée' });
    expect(api.getRequests(SAVE_ROUTE)[1].params.id).not.toBe(outing.id);
  });
});
