import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DogEditor } from '@/features/dogs/dog-editor.tsx';
import { DogScreen } from '@/features/dogs/dog-screen.tsx';
import { EditDogScreen } from '@/features/dogs/edit-dog-screen.tsx';
import { GroupScreen } from '@/features/dogs/group-screen.tsx';
import { GroupsScreen } from '@/features/dogs/groups-screen.tsx';
import { PackScreen } from '@/features/dogs/pack-screen.tsx';
import { fillField, pressButton, pressByRole } from '../support/actions.ts';
import { createDogView } from '../support/dog-views.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createErrorResponse, createPage, type StubResponses } from '../support/stub-api.ts';

const tambour = createDogView({ birthDate: '2022-04-03', chip: '250269801234567' });
const ulysse = createDogView({
  name: 'Ulysse',
  status: 'resting',
  restingUntil: '2027-01-20',
  isAvailable: false,
});
const venus = createDogView({ name: 'Vénus', status: 'rehomed', isAvailable: false });
const sultan = createDogView({ name: 'Sultan', isOwn: false, ownerName: 'Rallye du Tanargue' });
const puppy = createDogView({ name: 'Baron', birthDate: '2026-11-20' });
const ratings = {
  season: 2026,
  speed: 1,
  closeWork: 3,
  bay: 5,
  trailing: 4,
  starter: 3,
  stamina: null,
};

const packApi = {
  'GET /dogs': createPage(tambour, ulysse, venus, sultan),
  'GET /dog-groups': createPage(),
};

function renderProfile(dog: { id: string }, tab: string, api: StubResponses = {}) {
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

describe('Pack', () => {
  test('counts neither shared dogs nor those that are gone', async () => {
    await renderScreen(<PackScreen />, { api: packApi });
    expect(await screen.findByText('2 dogs · 1 ready to hunt')).toBeOnTheScreen();
  });

  test.each([
    ['Team', /Rallye du Tanargue/],
    ['Resting', /Resting until 20 Jan/],
    ['Retired', /Rehomed/],
  ])('the %s chip lists only its dogs', async (chip, expectedText) => {
    await renderScreen(<PackScreen />, { api: packApi });
    await pressByRole('radio', chip);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/Tambour/)).toBeNull();
  });

  test('a search ignores accents and the selected chip', async () => {
    await renderScreen(<PackScreen />, { api: packApi });
    await fillField('Search by name', 'VENUS');
    expect(await screen.findByText(/Vénus/)).toBeOnTheScreen();
  });

  test('a double tap on a dog opens its profile once', async () => {
    const { getPath } = await renderScreen(<PackScreen />, { api: packApi });
    const row = await screen.findByRole('button', { name: /Tambour/ });
    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });

    await act(async () => router.back());

    expect(getPath()).toBe('/screen');
  });
});

describe('dog editor', () => {
  test('saves a suggested breed and opens the profile', async () => {
    const { api, getPath } = await renderScreen(<DogEditor />, {
      api: { ...packApi, 'PUT /dogs/:id': tambour },
    });
    await fillField('Name', 'Sonate');
    await pressByRole('radio', 'Female');
    await fillField('Breed', 'arieg');
    await pressButton('Ariégeois');
    await pressButton('Save');

    await waitFor(() => expect(getPath()).toMatch(/^\/dogs\//));
    expect(api.getRequests('PUT /dogs/:id')[0].body).toMatchObject({
      name: 'Sonate',
      sex: 'f',
      breed: 'Ariégeois',
      chip: null,
    });
  });

  test('gives the initial of the birth year', async () => {
    await renderScreen(<EditDogScreen />, {
      params: { id: tambour.id },
      api: { ...packApi, 'GET /dogs/:id': tambour },
    });
    expect(await screen.findByText(/born in 2022 take the initial T/)).toBeOnTheScreen();
  });
});

describe('dog profile', () => {
  test('rests a dog for two weeks', async () => {
    await renderProfile(tambour, 'details', {
      'PUT /dogs/:id': ({ body }) => ({ ...tambour, ...(body as object) }),
    });
    await pressButton(/Change the status/);
    await pressByRole('radio', 'Resting');
    await pressByRole('radio', '2 weeks');
    await pressButton('Save');
    expect(await screen.findByText('Resting until 22 Jan')).toBeOnTheScreen();
  });

  test('loads the pack again after a status change has failed', async () => {
    const { api } = await renderProfile(tambour, 'details', {
      'PUT /dogs/:id': () => createErrorResponse(503, 'service_unavailable'),
    });
    await pressButton(/Change the status/);
    await pressByRole('radio', 'Retired');
    const requestCount = api.getRequests('GET /dogs').length;

    await pressButton('Save');

    await waitFor(() => expect(api.getRequests('GET /dogs')).toHaveLength(requestCount + 1));
  });

  test('gives one status to several dogs', async () => {
    const { api } = await renderProfile(tambour, 'details', { 'PUT /dogs/:id': tambour });
    await pressButton(/Change the status/);
    await pressByRole('radio', 'Retired');
    await pressButton('Apply to other dogs');
    await pressByRole('checkbox', 'Ulysse');
    await pressButton('Save for 2 dogs');
    await waitFor(() =>
      expect(api.getRequests('PUT /dogs/:id')).toMatchObject([
        { params: { id: tambour.id }, body: { name: 'Tambour', status: 'retired' } },
        { params: { id: ulysse.id }, body: { name: 'Ulysse', status: 'retired' } },
      ]),
    );
  });

  test('gives no age for a dead dog', async () => {
    await renderProfile(createDogView({ birthDate: '2022-04-03', status: 'dead' }), 'details');
    await screen.findByText('3 April 2022');
    expect(screen.queryByText(/4 years/)).toBeNull();
  });

  test('does not call a puppy a hunting dog', async () => {
    await renderProfile(puppy, 'details');
    expect(await screen.findByText('Too young to hunt')).toBeOnTheScreen();
  });

  test('deletes a dog only after confirmation', async () => {
    const { api } = await renderProfile(tambour, 'details', { 'DELETE /dogs/:id': null });
    await pressButton('More actions');
    await pressButton('Delete this dog');
    await screen.findByText('Delete Tambour?');
    expect(api.getRequests('DELETE /dogs/:id')).toHaveLength(0);

    await pressButton('Delete');
    await waitFor(() => expect(api.getRequests('DELETE /dogs/:id')).toHaveLength(1));
  });

  test('offers no edit of the dog of a teammate', async () => {
    await renderProfile(sultan, 'aptitudes');
    await screen.findByRole('img', { name: /Speed 1/ });
    expect(screen.queryByRole('button', { name: /Edit|Increase/ })).toBeNull();
  });
});

describe('aptitudes', () => {
  const RATING_ROUTE = 'PUT /dogs/:id/aptitudes/:season';
  const getSpeed = () => within(screen.getByLabelText('Speed')).getByText(/\d/);

  test('the chart describes both seasons in words', async () => {
    await renderProfile(tambour, 'aptitudes', {
      'GET /dogs/:id/aptitudes': createPage(ratings, { ...ratings, season: 2025, speed: 0 }),
    });
    expect(
      await screen.findByRole('img', {
        name: /2026–27: Speed 1.*Stamina not rated. 2025–26: Speed 0/,
      }),
    ).toBeOnTheScreen();
  });

  test('quick taps show at once and are sent in order', async () => {
    const responders: (() => void)[] = [];
    const { api } = await renderProfile(tambour, 'aptitudes', {
      [RATING_ROUTE]: ({ body }) =>
        new Promise((resolve) =>
          responders.push(() => resolve(createPage({ ...ratings, ...(body as object) }))),
        ),
    });
    for (let tapCount = 0; tapCount < 3; tapCount++) await pressButton('Increase Speed');

    for (let requestCount = 1; requestCount <= 3; requestCount++) {
      await waitFor(() => expect(responders).toHaveLength(requestCount));
      expect(getSpeed()).toHaveTextContent('4');
      await act(async () => responders[requestCount - 1]());
    }
    expect(api.getRequests(RATING_ROUTE).map(({ body }) => body)).toEqual([
      { speed: 2 },
      { speed: 3 },
      { speed: 4 },
    ]);
  });

  test('a rating that was not saved returns to the saved value', async () => {
    const { device } = await renderProfile(tambour, 'aptitudes', {
      [RATING_ROUTE]: () => createErrorResponse(503, 'service_unavailable'),
    });
    await pressButton('Increase Speed');
    await waitFor(() => expect(device.showToast).toHaveBeenCalledWith(expect.any(String), 'error'));
    await waitFor(() => expect(getSpeed()).toHaveTextContent('1'));
  });

  test('an unrated season can start from the last rated one', async () => {
    const { api } = await renderProfile(tambour, 'aptitudes', {
      'GET /dogs/:id/aptitudes': createPage({ ...ratings, season: 2025 }),
      [RATING_ROUTE]: createPage(ratings),
    });
    await pressButton('Start from 2025–26');
    expect(await api.waitForRequest(RATING_ROUTE)).toMatchObject({
      params: { season: '2026' },
      body: { speed: 1, bay: 5, stamina: null },
    });
  });

  test('the next dog opens on the same season', async () => {
    await renderProfile(tambour, 'aptitudes');
    await pressByRole('radio', '2024–25');
    await pressButton('Next: Ulysse');
    expect(await screen.findByRole('heading', { name: 'Ulysse' })).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: '2024–25' })).toBeChecked();
  });

  test('a past season can be rated', async () => {
    const { api } = await renderProfile(tambour, 'aptitudes', { [RATING_ROUTE]: createPage() });
    await pressByRole('radio', '2024–25');
    await pressButton('Increase Stamina');
    await waitFor(() =>
      expect(api.getRequests(RATING_ROUTE)).toMatchObject([
        { params: { season: '2024' }, body: { stamina: 1 } },
      ]),
    );
  });
});

describe('groups', () => {
  async function saveGroup(api: Awaited<ReturnType<typeof renderScreen>>['api']) {
    await fillField('Name', 'Boar pack');
    await pressButton('Save');
    return (await api.waitForRequest('PUT /dog-groups/:id')).body;
  }
  const group = { id: 'group', name: 'Boar pack', dogIds: [tambour.id, venus.id] };
  const groupApi = { ...packApi, 'PUT /dog-groups/:id': group };

  test('a group does not count a dog that is gone', async () => {
    await renderScreen(<GroupsScreen />, {
      api: { ...packApi, 'GET /dog-groups': createPage(group) },
    });
    expect(await screen.findByText('1 dog')).toBeOnTheScreen();
  });

  test('"all" selects the own dogs that are not gone', async () => {
    const { api } = await renderScreen(<GroupScreen />, { api: groupApi });
    await pressByRole('checkbox', 'All 2 dogs');
    expect(await saveGroup(api)).toMatchObject({ dogIds: [tambour.id, ulysse.id] });
  });

  test('"Puppies" selects the dogs under six months', async () => {
    const { api } = await renderScreen(<GroupScreen />, {
      api: { ...groupApi, 'GET /dogs': createPage(tambour, puppy) },
    });
    await pressByRole('checkbox', 'Puppies');
    expect(await saveGroup(api)).toMatchObject({ dogIds: [puppy.id] });
  });

  test('the picker finds a dog beyond the first page', async () => {
    const hounds = Array.from({ length: 70 }, (_, index) =>
      createDogView({ name: `Hound ${index}` }),
    );
    const { api } = await renderScreen(<GroupScreen />, {
      api: {
        ...groupApi,
        'GET /dogs': ({ query }) =>
          query.cursor
            ? createPage(...hounds.slice(50))
            : { items: hounds.slice(0, 50), next: 'second' },
      },
    });
    await pressButton('Choose dogs');
    await fillField('Search by name', '69');
    await pressByRole('checkbox', 'Hound 69');
    await pressButton('Done');
    expect(await saveGroup(api)).toMatchObject({ dogIds: [hounds[69].id] });
  });
});
