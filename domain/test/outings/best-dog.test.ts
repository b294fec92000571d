import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findBestDogId } from '../../src/outings/best-dog.ts';

interface Dog {
  dogId: string;
  score: number | null;
  stamina: number | null;
}

const ratingArbitrary = fc.integer({ min: 0, max: 5 });
const dogsArbitrary = fc
  .array(fc.record({ score: fc.option(ratingArbitrary), stamina: fc.option(ratingArbitrary) }))
  .map((dogs): Dog[] => dogs.map((dog, index) => ({ ...dog, dogId: `dog-${index}` })));
const scoredDogsArbitrary = dogsArbitrary.filter((dogs) => dogs.some((dog) => dog.score !== null));

function findBestDog(dogs: Dog[]) {
  const findDog = (dogId: string | null) => dogs.find((dog) => dog.dogId === dogId);
  return findDog(findBestDogId(dogs, (dogId) => findDog(dogId)?.stamina));
}

test('there is a best dog exactly when a dog is scored', () => {
  fc.assert(
    fc.property(dogsArbitrary, (dogs) => {
      expect(findBestDog(dogs) !== undefined).toBe(dogs.some((dog) => dog.score !== null));
    }),
  );
});

test('the best dog has the highest score', () => {
  fc.assert(
    fc.property(scoredDogsArbitrary, (dogs) => {
      expect(findBestDog(dogs)?.score).toBe(Math.max(...dogs.flatMap((dog) => dog.score ?? [])));
    }),
  );
});

test('a tie on score goes to the highest stamina', () => {
  fc.assert(
    fc.property(scoredDogsArbitrary, (dogs) => {
      const bestDog = findBestDog(dogs);
      const tiedDogs = dogs.filter((dog) => dog.score === bestDog?.score);
      const staminas = tiedDogs.flatMap((dog) => dog.stamina ?? []);
      expect(bestDog?.stamina).toBe(staminas.length > 0 ? Math.max(...staminas) : null);
    }),
  );
});

test('a tie on score and stamina goes to the dog selected first', () => {
  fc.assert(
    fc.property(scoredDogsArbitrary, (dogs) => {
      const laterCopies = dogs.map((dog) => ({ ...dog, dogId: `${dog.dogId}-copy` }));
      expect(findBestDog([...dogs, ...laterCopies])).toBe(findBestDog(dogs));
    }),
  );
});

test('an unscored dog never changes the result, whatever its stamina', () => {
  fc.assert(
    fc.property(dogsArbitrary, ratingArbitrary, (dogs, stamina) => {
      const unscoredDog = { dogId: 'unscored', score: null, stamina };
      expect(findBestDog([unscoredDog, ...dogs])).toBe(findBestDog(dogs));
    }),
  );
});

test('a stamina of 0 beats an unrated stamina', () => {
  const dogs = [
    { dogId: 'unrated', score: 4, stamina: null },
    { dogId: 'rated', score: 4, stamina: 0 },
  ];
  expect(findBestDog(dogs)?.dogId).toBe('rated');
});
