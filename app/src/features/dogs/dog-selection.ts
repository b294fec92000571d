export interface DogSelection {
  value: readonly string[];
  onChange: (dogIds: string[]) => void;
}

export function areAllSelected(selectedIds: readonly string[], dogIds: readonly string[]): boolean {
  const selection = new Set(selectedIds);
  return dogIds.every((id) => selection.has(id));
}

/** Selects all of `dogIds`, or deselects them if they all were. The order of selection is kept. */
export function toggleDogs(selectedIds: readonly string[], dogIds: readonly string[]): string[] {
  if (!areAllSelected(selectedIds, dogIds)) return [...new Set([...selectedIds, ...dogIds])];
  const removedIds = new Set(dogIds);
  return selectedIds.filter((id) => !removedIds.has(id));
}
