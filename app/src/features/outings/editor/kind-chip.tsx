import { LIMITS } from '@kennel/domain/limits';
import { OUTING_KINDS, type OutingKind } from '@kennel/domain/outings/schemas';
import { mdiBugle } from '@mdi/js';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredStore } from '@/lib/use-deferred-store.ts';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { TextBox } from '@/ui/form/text-box.tsx';
import { SheetChip } from '@/ui/sheet-chip.tsx';
import { updateContent, useContentField, type EditorProps } from './editor-store.ts';
import { useSuggestions } from './use-suggestions.ts';

const NAMED_KINDS: OutingKind[] = ['formal_hunt', 'followed_hunt'];

function KindPanel({ editor, huntNames }: EditorProps & { huntNames: string[] }): ReactNode {
  const { t } = useTranslation();
  const kind = useContentField(editor, 'kind');
  const huntName = useContentField(editor, 'huntName');
  const setHuntName = (name: string): void => updateContent(editor, { huntName: name });
  const asksForName = NAMED_KINDS.includes(kind) || huntName !== null;
  return (
    <>
      <ChipGroup
        label={t('outings.fields.kind')}
        options={OUTING_KINDS.map((value) => ({ value, label: t(`outings.kinds.${value}`) }))}
        value={kind}
        onChange={(nextKind) => updateContent(editor, { kind: nextKind })}
      />
      {asksForName && (
        <TextBox
          label={t('outings.fields.huntName')}
          value={huntName ?? ''}
          maxLength={LIMITS.nameLength}
          autoCapitalize="words"
          onChangeText={setHuntName}
        />
      )}
      {asksForName && huntNames.length > 0 && (
        <ChipGroup
          scroll
          label={t('outings.editor.recentHunts')}
          options={huntNames.map((value) => ({ value, label: value }))}
          value={huntName}
          onChange={setHuntName}
        />
      )}
    </>
  );
}

export const KindChip = memo(function KindChip({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { huntNames } = useSuggestions();
  const kind = useDeferredStore(editor, ({ draft }) => draft.content.kind);
  return (
    <SheetChip
      title={t('outings.fields.kind')}
      value={t(`outings.kinds.${kind}`)}
      icon={mdiBugle}
      selected={kind !== 'hunt'}
    >
      <KindPanel editor={editor} huntNames={huntNames} />
    </SheetChip>
  );
});
