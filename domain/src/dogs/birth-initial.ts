const INITIAL_CYCLE = 'ABCDEFGHIJLMNOPRSTUV';
const YEAR_OF_A = 2025;

/** The initial of French pedigree puppies born in `year`. */
export function getBirthInitial(year: number): string {
  const cycleLength = INITIAL_CYCLE.length;
  return INITIAL_CYCLE.charAt((((year - YEAR_OF_A) % cycleLength) + cycleLength) % cycleLength);
}
