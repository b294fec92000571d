import type { DogView } from '@kennel/domain/dogs/views';
import type { ScoredDog } from '@kennel/domain/outings/schemas';
import { isScore } from '@kennel/domain/outings/score';
import { isGone } from '@/features/dogs/pack-filters.ts';
import type { DogsById } from '../dogs-by-id.ts';
import { getSelectedDogIds, updateContent, withContent } from './editor-store.ts';
import type { Editor, EditorState } from './editor-store.ts';

/** Another owner's dog can be selected only in an outing signed by a team that it is shared with. */
export function isSelectable(dog: DogView, teamId: string | null): boolean {
  return dog.isOwn ? !isGone(dog) : teamId !== null && dog.teamIds.includes(teamId);
}

function omitDogs(texts: Record<string, string>, dogIds: string[]): Record<string, string> {
  return Object.fromEntries(Object.entries(texts).filter(([dogId]) => !dogIds.includes(dogId)));
}

function setSelectedDogs(
  editor: Editor,
  dogIds: string[],
  dogsById: DogsById,
  activeDogId: string | null = null,
): void {
  const { draft, deselectedDogs, invalidScoreTexts } = editor.getState();
  const knownDogs = [...draft.content.dogs, ...deselectedDogs];
  const scores = new Map(knownDogs.map(({ dogId, score }) => [dogId, score]));
  const dogs = dogIds.map((dogId) => ({ dogId, score: scores.get(dogId) ?? null }));
  const deselectedIds = [...scores.keys()].filter((dogId) => !dogIds.includes(dogId));

  const dogIdentities = { ...draft.dogIdentities };
  for (const dogId of dogIds) {
    const dog = dogsById.get(dogId);
    if (dog) dogIdentities[dogId] = { display: 'named', name: dog.name };
  }
  editor.setState({
    draft: { ...withContent(draft, { dogs }), dogIdentities },
    activeDogId,
    deselectedDogs: knownDogs.filter((dog) => deselectedIds.includes(dog.dogId)),
    invalidScoreTexts: omitDogs(invalidScoreTexts, deselectedIds),
  });
}

/** Not a toggle: a row can still show the selection that preceded a tap on a group. */
export function setDogSelected(
  editor: Editor,
  dogId: string,
  isSelected: boolean,
  dogsById: DogsById,
): void {
  const selectedIds = new Set(getSelectedDogIds(editor.getState().draft.content));
  if (isSelected) selectedIds.add(dogId);
  else selectedIds.delete(dogId);
  setSelectedDogs(editor, [...selectedIds], dogsById, dogId);
}

/** Selects exactly `dogIds`, in that order, and moves them to the top of the list. */
export function selectDogs(editor: Editor, dogIds: string[], dogsById: DogsById): void {
  setSelectedDogs(editor, dogIds, dogsById);
  editor.setState({ leadingDogIds: dogIds });
}

/** The selected dogs of other owners that are not shared with `teamId`. */
export function findDogsOutsideTeam(
  editor: Editor,
  teamId: string | null,
  dogsById: DogsById,
): string[] {
  return getSelectedDogIds(editor.getState().draft.content).filter((dogId) => {
    const dog = dogsById.get(dogId);
    return dog && !dog.isOwn && !isSelectable(dog, teamId);
  });
}

export function signAsTeam(editor: Editor, teamId: string | null, dogsById: DogsById): void {
  const selectedIds = getSelectedDogIds(editor.getState().draft.content);
  const outsideIds = findDogsOutsideTeam(editor, teamId, dogsById);
  const keptIds = selectedIds.filter((dogId) => !outsideIds.includes(dogId));
  setSelectedDogs(editor, keptIds, dogsById);
  updateContent(editor, { teamId });
}

function setScores(
  editor: Editor,
  dogIds: string[],
  score: number | null,
  activeDogId: string | null = null,
): void {
  const { draft, invalidScoreTexts } = editor.getState();
  const dogs = draft.content.dogs.map((dog) =>
    dogIds.includes(dog.dogId) ? { ...dog, score } : dog,
  );
  editor.setState({
    draft: withContent(draft, { dogs }),
    activeDogId,
    invalidScoreTexts: omitDogs(invalidScoreTexts, dogIds),
  });
}

export function scoreDog(editor: Editor, dogId: string, score: number | null): void {
  setScores(editor, [dogId], score, dogId);
  const otherIds = editor.getState().individuallyScoredIds.filter((id) => id !== dogId);
  editor.setState({ individuallyScoredIds: score === null ? otherIds : [...otherIds, dogId] });
}

export function typeScore(editor: Editor, dogId: string, text: string): void {
  const score = /^\d$/.test(text) && isScore(Number(text)) ? Number(text) : null;
  scoreDog(editor, dogId, score);
  if (score !== null || text === '') return;
  editor.setState((state) => ({
    invalidScoreTexts: { ...state.invalidScoreTexts, [dogId]: text },
  }));
}

/** The dogs that were not scored one by one, or all of them if none is left. */
export function getBulkScoreTargets({ draft, individuallyScoredIds }: EditorState): ScoredDog[] {
  const otherDogs = draft.content.dogs.filter((dog) => !individuallyScoredIds.includes(dog.dogId));
  return otherDogs.length > 0 ? otherDogs : draft.content.dogs;
}

export function scoreInBulk(editor: Editor, score: number | null): void {
  const dogIds = getBulkScoreTargets(editor.getState()).map((dog) => dog.dogId);
  setScores(editor, dogIds, score);
  editor.setState(({ individuallyScoredIds }) => ({
    individuallyScoredIds: individuallyScoredIds.filter((dogId) => !dogIds.includes(dogId)),
  }));
}
