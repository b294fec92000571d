import { computeSeasonTotals } from '@kennel/domain/seasons/totals';
import { screen, waitFor } from '@testing-library/react-native';
import { DogScreen } from '@/features/dogs/dog-screen.tsx';
import { PackScreen } from '@/features/dogs/pack-screen.tsx';
import { SeasonScreen } from '@/features/seasons/review/season-screen.tsx';
import { pressButton, pressByRole } from '../support/actions.ts';
import { createDogView } from '../support/dog-views.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createPage } from '../support/stub-api.ts';
import { createTokens } from '../support/test-account.ts';

const tambour = createDogView({ name: 'Tambour' });
const sonate = createDogView({ name: 'Sonate' });

const outings = [
  { date: '2025-10-04', species: 'hare' },
  { date: '2026-09-12', species: 'hare' },
  { date: '2026-11-14', species: 'fox' },
].map(({ date, species }) => ({
  date,
  start: '08:00',
  end: '12:00',
  placeName: 'Les Vans',
  commune: null,
  department: '07',
  bag: [{ species, count: 2 }],
  animalsStarted: 3,
  isPartlyHidden: false,
}));

function createReview(season: number) {
  const previous = computeSeasonTotals(season - 1, outings);
  return { current: computeSeasonTotals(season, outings), previous, firstSeason: 2024 };
}

const tambourFigures = { outingCount: 21, meanScore: 4.62, bestDogCount: 7 };
const hareOuting = {
  id: 'outing-id',
  kind: 'hunt',
  game: 'hare',
  placeName: 'Banne',
  isBestDog: true,
};

const api = {
  'GET /dogs': createPage(sonate, tambour),
  'GET /dogs/:id': tambour,
  'GET /seasons/:season': ({ params }: { params: Record<string, string> }) =>
    createReview(Number(params.season)),
  'GET /seasons/:season/dogs': {
    items: [
      {
        dogId: sonate.id,
        name: 'Sonate',
        outingCount: 30,
        meanScore: 3,
        bestDogCount: 0,
        recentScores: [3],
        lastOutOn: '2027-01-08',
      },
      {
        dogId: tambour.id,
        name: 'Tambour',
        ...tambourFigures,
        recentScores: [4, 5],
        lastOutOn: '2026-12-27',
      },
    ],
  },
  'GET /dogs/:id/seasons': { items: [{ season: 2026, ...tambourFigures }] },
  'GET /dogs/:id/seasons/:season/outings': {
    items: [
      { date: '2027-01-02', score: 5, outing: hareOuting },
      { date: '2026-11-14', score: 2, outing: null },
    ],
  },
};

function getTableNames() {
  return screen.getAllByText(/^(Sonate|Tambour)$/).map(({ props }) => props.children);
}

describe('season review', () => {
  test("a chart's text alternative gives each month of both seasons", async () => {
    await renderScreen(<SeasonScreen />, { api });

    await pressByRole('radio', 'Hours');

    expect(
      screen.getByLabelText(/^Hours, 2026–27: Sept? 4, Oct 0, Nov 4,.* 2025–26: Sept? 0, Oct 4,/),
    ).toBeOnTheScreen();
  });

  test('the bag by month can be narrowed to one species', async () => {
    await renderScreen(<SeasonScreen />, { api });

    await pressByRole('radio', 'Fox');

    expect(screen.getByLabelText(/^Fox, 2026–27: Sept? 0, Oct 0, Nov 2,/)).toBeOnTheScreen();
  });

  test('a total that was never recorded is left out', async () => {
    const followedHunts = outings.map((outing) => ({ ...outing, bag: [], animalsStarted: null }));
    const review = {
      current: computeSeasonTotals(2026, followedHunts),
      previous: computeSeasonTotals(2025, followedHunts),
    };
    await renderScreen(<SeasonScreen />, { api: { ...api, 'GET /seasons/:season': review } });

    expect(await screen.findByText('hours')).toBeOnTheScreen();
    expect(screen.queryByText(/^(started|in the bag)$/)).toBeNull();
  });

  test('a season with no outing says so', async () => {
    await renderScreen(<SeasonScreen />, { api });

    await pressByRole('radio', '2024–25');

    expect(await screen.findByText('No outing this season')).toBeOnTheScreen();
  });

  test("a team's book is asked for with the selected private fields only", async () => {
    const { device } = await renderScreen(<SeasonScreen />, {
      api: { ...api, 'POST /auth/refresh': createTokens() },
      params: { teamId: 'team-id' },
    });

    await pressButton('Season book');
    await pressByRole('checkbox', /Private notes/);
    await pressButton('Create the PDF');

    await waitFor(() =>
      expect(device.saveFile).toHaveBeenCalledWith(
        expect.objectContaining({
          url: 'https://kennel.example/api/v1/seasons/2026/book?language=en&privateNotes=true&teamId=team-id',
          fileName: 'Season book 2026–27.pdf',
        }),
      ),
    );
  });

  test('offline, the book says that it needs the connection', async () => {
    const { setOnline } = await renderScreen(<SeasonScreen />, { api });
    await pressButton('Season book');
    await setOnline(false);

    await pressButton('Create the PDF');

    expect(await screen.findByRole('alert')).toHaveTextContent(/connection/);
  });
});

describe('table of the pack', () => {
  test('a row is read with the name of each column', async () => {
    await renderScreen(<SeasonScreen />, { api, params: { tab: 'pack' } });

    expect(
      await screen.findByRole('link', {
        name: 'Tambour. Outings: 21. Mean score: 4.6. Best dog: 7. Form: 4.5. Last out: 12 days ago',
      }),
    ).toBeOnTheScreen();
  });

  test('a heading sorts by its column, then reverses the order', async () => {
    await renderScreen(<SeasonScreen />, { api, params: { tab: 'pack' } });

    await pressButton('Sort by: Outings');
    await waitFor(() => expect(getTableNames()).toEqual(['Sonate', 'Tambour']));
    await pressButton('Outings, in descending order');
    await waitFor(() => expect(getTableNames()).toEqual(['Tambour', 'Sonate']));
  });
});

describe("a dog's outings", () => {
  const params = { id: tambour.id, tab: 'outings' };

  test('an outing opens from its row', async () => {
    const { getPath } = await renderScreen(<DogScreen />, { api, params });

    await pressButton(/Hare at Banne/);

    expect(getPath()).toBe('/outings/outing-id');
  });

  test('the score of an outing that can no longer be opened is in the chart', async () => {
    await renderScreen(<DogScreen />, { api, params });

    expect(await screen.findByLabelText(/lowest 2, highest 5, latest form 3\.5/)).toBeOnTheScreen();
  });
});

test("a row of the Pack tab shows the season's figures", async () => {
  await renderScreen(<PackScreen />, { api, me: { language: 'fr' } });

  const row = await screen.findByRole('button', { name: /Tambour/ });
  await waitFor(() => expect(row).toHaveTextContent(/Meilleur chien × 7.*4,6.*21 sorties/));
});
