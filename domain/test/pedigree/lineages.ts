import fc from 'fast-check';

/** Builds a lineage from `{child: [sire, dam]}`. A name is its own id, and `?…` is a placeholder. */
export function createLineage(parentsByChild: Record<string, (string | null)[]>) {
  const ids = Object.entries(parentsByChild)
    .flat(2)
    .filter((id) => id !== null);
  return new Map(
    ids.map((id) => {
      const [sireId = null, damId = null] = parentsByChild[id] ?? [];
      return [id, { id, name: id.startsWith('?') ? null : id, sireId, damId }];
    }),
  );
}

const parentDistance = fc.integer({ min: 1, max: 3 });
const parentDistances = fc.tuple(parentDistance, parentDistance);

/**
 * A closely bred kennel with one male and one female per generation, `m0` and `f0` being the
 * youngest. Generations overlap, and a parent older than the last one is unknown.
 */
export const lineageArbitrary = fc
  .array(fc.record({ m: parentDistances, f: parentDistances }), { minLength: 1, maxLength: 7 })
  .map((generations) => {
    const getId = (sex: string, index: number) =>
      index < generations.length ? `${sex}${index}` : null;
    const entries = generations.flatMap((generation, index) =>
      Object.entries(generation).map(([sex, [sireDistance, damDistance]]) => [
        getId(sex, index),
        [getId('m', index + sireDistance), getId('f', index + damDistance)],
      ]),
    );
    return createLineage(Object.fromEntries(entries));
  });
