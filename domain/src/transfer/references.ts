import { getParents, type ParentLinks } from '../pedigree/lineage.ts';
import { DogIndex, type KnownDog } from './known-dogs.ts';
import { isBornAfter, NAME_WITH_REFERENCE } from './parents.ts';
import { parseParent } from './values.ts';

/** Numbers the dogs and ancestors that an import could not identify by name alone. Keyed by id. */
export function assignReferences(dogs: (KnownDog & ParentLinks)[]): Map<string, number> {
  const dogsById = new Map(dogs.map((dog) => [dog.id, dog]));
  const youngerParents = new Set(
    dogs.flatMap((dog) => getParents(dogsById, dog).filter((parent) => isBornAfter(parent, dog))),
  );
  const index = new DogIndex(dogs);
  const references = new Map<string, number>();
  for (const dog of dogs) {
    const namesakes = index.listNamesakes(dog.name);
    const hasSuffix = NAME_WITH_REFERENCE.test(dog.name) || dog.name.endsWith(')');
    const meansUnknown = parseParent(dog.name) === null;
    if (namesakes.length > 1 || hasSuffix || meansUnknown || youngerParents.has(dog)) {
      references.set(dog.id, namesakes.indexOf(dog) + 1);
    }
  }
  return references;
}
