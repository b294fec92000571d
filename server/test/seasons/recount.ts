import type { Dog, Hunter, LoggedOuting } from './random-logbook.ts';

export function isInSeason({ date }: { date: string }, season: number) {
  return date >= `${season}-07-01` && date <= `${season + 1}-06-30`;
}

export function isVisible(outing: LoggedOuting, viewer: Hunter) {
  const isTeamOuting = outing.isSigned && viewer !== 'former member';
  return outing.author === viewer || outing.visibility === 'public' || isTeamOuting;
}

export function isOwn(outing: LoggedOuting, viewer: Hunter) {
  return outing.author === viewer || outing.selections.some(({ dog }) => dog.owner === viewer);
}

export function recountTotals(outings: LoggedOuting[], viewer: Hunter) {
  const bag: Record<string, number> = {};
  const places: Record<string, number> = {};
  let minuteCount = 0;
  let startedCount = 0;
  for (const outing of outings) {
    const isAuthor = outing.author === viewer;
    minuteCount += outing.times.minuteCount;
    if (outing.placeName && (isAuthor || !outing.hidePlace)) {
      places[outing.placeName] = (places[outing.placeName] ?? 0) + 1;
    }
    if (isAuthor || !outing.hideBag) {
      startedCount += outing.animalsStarted ?? 0;
      for (const { species, count } of outing.bag) {
        if (count > 0) bag[species] = (bag[species] ?? 0) + count;
      }
    }
  }
  return { outingCount: outings.length, minuteCount, startedCount, bag, places };
}

/** The outings of `dog` that `viewer` may count, oldest first, each with the dog's score. */
export function listCountedOutings(outings: LoggedOuting[], dog: Dog, viewer: Hunter) {
  return outings.flatMap((outing) => {
    const selection = outing.selections.find((candidate) => candidate.dog === dog);
    const isNamed = isVisible(outing, viewer) && (dog.owner === outing.author || dog.isShared);
    return selection && (dog.owner === viewer || isNamed)
      ? { ...outing, score: selection.score }
      : [];
  });
}

export function recountDog(outings: LoggedOuting[], dog: Dog, viewer: Hunter) {
  const dogOutings = listCountedOutings(outings, dog, viewer);
  const scores = dogOutings.flatMap(({ score }) => score ?? []);
  const wins = dogOutings.filter((outing) => outing.bestDog === dog && isVisible(outing, viewer));
  return {
    outingCount: dogOutings.length,
    meanScore:
      scores.length > 0 ? scores.reduce((sum, score) => sum + score) / scores.length : null,
    bestDogCount: wins.length,
    recentScores: scores.slice(-5),
    lastOutOn: dogOutings.at(-1)?.date ?? null,
  };
}
