import type { OutingContent } from '@kennel/domain/outings/content';
import type { ScoredDog } from '@kennel/domain/outings/schemas';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useDeferredStore } from '@/lib/use-deferred-store.ts';
import type { Draft } from '../drafts/draft.ts';

export interface EditorState {
  draft: Draft;
  /** Listed first. Selecting one dog leaves it unchanged, so that no row moves under the thumb. */
  leadingDogIds: readonly string[];
  /** Hides the team switch and the group chips, once "Same as last time" has set both. */
  isSelectionCollapsed: boolean;
  /** The dog whose own row made the last change to the dogs. */
  activeDogId: string | null;
  /** "Score them all" leaves these dogs alone. */
  individuallyScoredIds: readonly string[];
  /** Restored if the dog is selected again, so that a stray tap loses no score. */
  deselectedDogs: readonly ScoredDog[];
  /** Typed text that is not a score, by dog id. Any entry blocks saving. */
  invalidScoreTexts: Record<string, string>;
}

/** Each control subscribes to its own part of this store, so a tap renders only what it changes. */
export type Editor = StoreApi<EditorState>;

export interface EditorProps {
  editor: Editor;
}

export function getSelectedDogIds(content: OutingContent): string[] {
  return content.dogs.map((dog) => dog.dogId);
}

export function createEditor(draft: Draft): Editor {
  return createStore<EditorState>(() => ({
    draft,
    leadingDogIds: getSelectedDogIds(draft.content),
    isSelectionCollapsed: false,
    activeDogId: null,
    individuallyScoredIds: [],
    deselectedDogs: [],
    invalidScoreTexts: {},
  }));
}

export function withContent(draft: Draft, changes: Partial<OutingContent>): Draft {
  return { ...draft, content: { ...draft.content, ...changes } };
}

export function updateContent(editor: Editor, changes: Partial<OutingContent>): void {
  editor.setState(({ draft }) => ({ draft: withContent(draft, changes) }));
}

/** Compares the selection shallowly, so `select` may build an object or an array. */
export function useEditorState<Selection>(
  editor: Editor,
  select: (state: EditorState) => Selection,
): Selection {
  return useStore(editor, useShallow(select));
}

/**
 * `useEditorState` for a dog's row. Only the active dog's row renders before the next paint, so a
 * control that changes every dog answers first and the rows follow.
 */
export function useDogRowState<Selection>(
  editor: Editor,
  dogId: string,
  select: (state: EditorState) => Selection,
): Selection {
  return useDeferredStore(editor, select, ({ activeDogId }) => activeDogId === dogId);
}

export function useContentField<Field extends keyof OutingContent>(
  editor: Editor,
  field: Field,
): OutingContent[Field] {
  return useStore(editor, ({ draft }) => draft.content[field]);
}
