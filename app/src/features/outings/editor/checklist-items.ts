import type { DogView } from '@kennel/domain/dogs/views';

export type ChecklistItem =
  /** `ownerName` is null for the user's own dogs. */
  | { type: 'owner'; key: string; ownerName: string | null }
  | { type: 'dog'; key: string; dogId: string };

function toDogItem(dogId: string): ChecklistItem {
  return { type: 'dog', key: dogId, dogId };
}

/**
 * Groups `dogs` by owner, the user first. Within an owner come `leadingDogIds`, then the dogs that
 * can hunt, then the others. `unlistedDogIds` are selected dogs that can no longer be picked.
 */
export function buildChecklistItems(
  dogs: DogView[],
  leadingDogIds: readonly string[],
  unlistedDogIds: readonly string[],
): ChecklistItem[] {
  const leadingIds = new Set(leadingDogIds);
  const sortedDogs = [...dogs].sort(
    (first, second) =>
      Number(second.isOwn) - Number(first.isOwn) ||
      Number(leadingIds.has(second.id)) - Number(leadingIds.has(first.id)) ||
      Number(second.isAvailable) - Number(first.isAvailable),
  );

  const itemsByOwnerId = new Map<string, ChecklistItem[]>();
  for (const dog of sortedDogs) {
    const ownerName = dog.isOwn ? null : dog.ownerName;
    const items = itemsByOwnerId.get(dog.ownerId) ?? [
      { type: 'owner', key: dog.ownerId, ownerName },
    ];
    items.push(toDogItem(dog.id));
    itemsByOwnerId.set(dog.ownerId, items);
  }

  const items = [...unlistedDogIds.map(toDogItem), ...[...itemsByOwnerId.values()].flat()];
  return dogs.every((dog) => dog.isOwn) ? items.filter((item) => item.type === 'dog') : items;
}
