import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/ui/layout.tsx';
import { Screen } from '@/ui/screen.tsx';
import type { Draft } from '../drafts/draft.ts';
import { useOutbox } from '../drafts/outbox-context.ts';
import { BagCard } from './bag-card.tsx';
import { DayChips } from './day-chips.tsx';
import { DogChecklist } from './dog-checklist.tsx';
import { EditorFooter } from './editor-footer.tsx';
import { EditorHeader } from './editor-header.tsx';
import { EditorMedia } from './editor-media.tsx';
import { EditorNotices } from './editor-notices.tsx';
import { createEditor } from './editor-store.ts';
import { GameChips } from './game-chips.tsx';
import { NotesFields } from './notes-fields.tsx';
import { PlaceChips } from './place-chips.tsx';
import { RepeatCard } from './repeat-card.tsx';
import { StoryChip } from './story-chip.tsx';

interface Props {
  /** Called once. From then on the editor owns the draft, and stores every change to it. */
  getInitialDraft: () => Draft;
  notice?: ReactNode;
}

export function OutingEditor({ getInitialDraft, notice }: Props): ReactNode {
  const outbox = useOutbox();
  const [editor] = useState(() => createEditor(getInitialDraft()));
  const { outingId, base } = editor.getInitialState().draft;
  const [isNew] = useState(() => !base && !outbox.drafts.get(outingId)?.submission);

  useEffect(
    () =>
      editor.subscribe(({ draft }, previous) => {
        if (draft !== previous.draft) void outbox.storeDraft(draft);
      }),
    [editor, outbox],
  );

  const fieldsAbove = (
    <Column style={styles.fields}>
      <EditorNotices outingId={outingId} />
      {notice}
      {isNew && <RepeatCard editor={editor} />}
      <DayChips editor={editor} />
      <PlaceChips editor={editor} />
      <GameChips editor={editor} />
      <BagCard editor={editor} />
      <StoryChip editor={editor} />
    </Column>
  );
  const fieldsBelow = (
    <>
      <EditorMedia outingId={outingId} />
      <NotesFields editor={editor} />
    </>
  );

  return (
    <Screen header={<EditorHeader editor={editor} />} footer={<EditorFooter editor={editor} />}>
      <DogChecklist editor={editor} fieldsAbove={fieldsAbove} fieldsBelow={fieldsBelow} />
    </Screen>
  );
}

// Tighter than other forms, so that three dogs' scores fit on the first screen.
const styles = StyleSheet.create({ fields: { gap: 6, marginVertical: -6 } });
