import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DOG_STATUSES } from '../../src/dogs/status.ts';
import { chooseUsualDogIds, type UsualDogCandidate } from '../../src/meets/usual-dogs.ts';

const MEET_DATE = '2027-01-16';

function createCandidate(id: string, fields: Partial<UsualDogCandidate>): UsualDogCandidate {
  const history = { isInLastReply: false, isInLastOuting: false, isShared: false };
  return { id, status: 'hunting', restingUntil: null, ...history, ...fields };
}

test('each criterion applies only when no dog meets a stronger one', () => {
  const dogs = [
    createCandidate('announced', { isInLastReply: true, isShared: true }),
    createCandidate('shared and hunted', { isShared: true, isInLastOuting: true }),
    createCandidate('shared', { isShared: true }),
    createCandidate('hunted', { isInLastOuting: true }),
    createCandidate('puppy', {}),
  ];

  const choices = dogs.map((_, index) => chooseUsualDogIds(dogs.slice(index), MEET_DATE));

  expect(choices).toEqual([['announced'], ['shared and hunted'], ['shared'], ['hunted'], []]);
});

test('a resting dog is chosen only if its rest ends before the meet', () => {
  const dogs = [
    createCandidate('rested', { isShared: true, status: 'resting', restingUntil: '2027-01-15' }),
    createCandidate('resting', { isShared: true, status: 'resting', restingUntil: MEET_DATE }),
  ];

  expect(chooseUsualDogIds(dogs, MEET_DATE)).toEqual(['rested']);
});

test('a dog that does not hunt is never chosen, whatever its history', () => {
  const fieldsArbitrary = fc.record({
    status: fc.constantFrom(...DOG_STATUSES.filter((status) => status !== 'hunting')),
    isInLastReply: fc.boolean(),
    isInLastOuting: fc.boolean(),
    isShared: fc.boolean(),
  });

  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      expect(chooseUsualDogIds([createCandidate('dog', fields)], MEET_DATE)).toEqual([]);
    }),
  );
});
