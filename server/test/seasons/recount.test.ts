import type { BagItem } from '@kennel/domain/outings/schemas';
import type { SeasonReview, SeasonTotals } from '@kennel/domain/seasons/views';
import { pick } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpTestApi } from '../support/test-api.ts';
import { createRandomLogbook, DOGS, HUNTERS, type Logbook } from './random-logbook.ts';
import {
  isInSeason,
  isOwn,
  isVisible,
  listCountedOutings,
  recountDog,
  recountTotals,
} from './recount.ts';

const MEMBERS = ['admin', 'member'] as const;

const api = setUpTestApi();

function toCountsBySpecies(bag: BagItem[]) {
  return Object.fromEntries(bag.map(({ species, count }) => [species, count]));
}

function toPlainTotals({ outingCount, minuteCount, startedCount, bag, places }: SeasonTotals) {
  return {
    outingCount,
    minuteCount,
    startedCount,
    bag: toCountsBySpecies(bag),
    places: Object.fromEntries(places.map((place) => [place.name, place.outingCount])),
  };
}

describe.each([1, 2, 3])('random logbook %i', (seed) => {
  let logbook: Logbook;

  beforeAll(async () => {
    logbook = await createRandomLogbook(api, seed);
  });

  function listOutings(season: number) {
    return logbook.outings.filter((outing) => isInSeason(outing, season));
  }

  describe.each(HUNTERS)('seen by the %s', (viewer) => {
    const visibleDogs = DOGS.filter(
      ({ owner, isShared }) => owner === viewer || (isShared && viewer !== 'former member'),
    );

    function listOwnOutings(season: number) {
      return listOutings(season).filter(
        (outing) => isOwn(outing, viewer) && isVisible(outing, viewer),
      );
    }

    test('the totals of both seasons equal a recount', async () => {
      const review: SeasonReview = await logbook.users[viewer].ok.get('/seasons/2026');

      expect(toPlainTotals(review.current)).toEqual(recountTotals(listOwnOutings(2026), viewer));
      expect(toPlainTotals(review.previous)).toEqual(recountTotals(listOwnOutings(2025), viewer));
    });

    test('the totals of each month equal a recount', async () => {
      const { current }: SeasonReview = await logbook.users[viewer].ok.get('/seasons/2026');

      expect(current.months).toHaveLength(12);
      for (const { firstDay, bag, ...counts } of current.months) {
        const outings = listOwnOutings(2026).filter(({ date }) =>
          date.startsWith(firstDay.slice(0, 7)),
        );
        const expected = pick(recountTotals(outings, viewer), [
          'outingCount',
          'minuteCount',
          'bag',
        ]);
        expect({ ...counts, bag: toCountsBySpecies(bag) }).toEqual(expected);
      }
    });

    test('the table of the pack equals a recount', async () => {
      const { items } = await logbook.users[viewer].ok.get('/seasons/2026/dogs');

      expect(items).toEqual(
        DOGS.filter(({ owner }) => owner === viewer).map((dog) => ({
          dogId: logbook.dogIds[dog.name],
          name: dog.name,
          ...recountDog(listOutings(2026), dog, viewer),
        })),
      );
    });

    test.each(visibleDogs)('the seasons of $name equal a recount', async (dog) => {
      const { items } = await logbook.users[viewer].ok.get(
        `/dogs/${logbook.dogIds[dog.name]}/seasons`,
      );

      const expected = [2026, 2025, 2024].map((season) => ({
        season,
        ...pick(recountDog(listOutings(season), dog, viewer), [
          'outingCount',
          'meanScore',
          'bestDogCount',
        ]),
      }));
      expect(items).toEqual(expected.filter(({ outingCount }) => outingCount > 0));
    });

    test.each(visibleDogs)('the outings of $name are those logged, newest first', async (dog) => {
      const path = `/dogs/${logbook.dogIds[dog.name]}/seasons/2026/outings`;
      const { items } = await logbook.users[viewer].ok.get(path);

      const expected = listCountedOutings(listOutings(2026), dog, viewer).map((outing) => ({
        date: outing.date,
        score: outing.score,
        outing: isVisible(outing, viewer) ? { id: outing.id, game: outing.game } : null,
      }));
      expect(items).toMatchObject(expected.reverse());
    });
  });

  describe.each(MEMBERS)('the team, seen by the %s', (viewer) => {
    const listTeamOutings = () => listOutings(2026).filter(({ isSigned }) => isSigned);

    test('the totals equal a recount', async () => {
      const { current } = await logbook.users[viewer].ok.get(
        `/seasons/2026?teamId=${logbook.teamId}`,
      );

      expect(toPlainTotals(current)).toEqual(recountTotals(listTeamOutings(), viewer));
    });

    test('the table of the pack equals a recount', async () => {
      const { items } = await logbook.users[viewer].ok.get(
        `/seasons/2026/dogs?teamId=${logbook.teamId}`,
      );

      const expected = DOGS.map((dog) => ({
        dogId: logbook.dogIds[dog.name],
        name: dog.name,
        ...recountDog(listTeamOutings(), dog, viewer),
      }));
      expect(items).toEqual(expected.filter(({ outingCount }) => outingCount > 0));
    });
  });
});
