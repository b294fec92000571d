import { act, screen, waitFor, within } from '@testing-library/react-native';
import { pressButton, pressByRole } from '../support/actions.ts';
import { createDogView } from '../support/dog-views.ts';
import { createErrorResponse, createPage } from '../support/stub-api.ts';
import { puppy, ratings, renderProfile, sultan, tambour, ulysse } from './fixtures.tsx';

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
