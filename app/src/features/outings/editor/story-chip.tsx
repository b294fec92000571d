import { mdiFeather } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { SheetChip } from '@/ui/sheet-chip.tsx';
import { useEditorState, type EditorProps } from './editor-store.ts';
import { NotesFields } from './notes-fields.tsx';

const LARGE_PACK_SIZE = 20;

/** A shortcut to the text fields, which the checklist of a large pack pushes several screens down. */
export function StoryChip({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const packSize = usePackQuery().data?.length ?? 0;
  const hasStory = useEditorState(editor, ({ draft }) => Boolean(draft.content.story));
  if (packSize < LARGE_PACK_SIZE) return null;
  return (
    <SheetChip title={t('outings.fields.story')} value={null} icon={mdiFeather} selected={hasStory}>
      <NotesFields editor={editor} />
    </SheetChip>
  );
}
