import { findContentErrors } from '@kennel/domain/outings/content';
import { mdiClockOutline, mdiBackspaceOutline } from '@mdi/js';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredStore } from '@/lib/use-deferred-store.ts';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { ErrorText } from '@/ui/error-text.tsx';
import { TimeGrid } from '@/ui/form/time-grid.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { SheetChip } from '@/ui/sheet-chip.tsx';
import { useOutingText } from '../use-outing-text.ts';
import { updateContent, useContentField, useEditorState } from './editor-store.ts';
import type { EditorProps } from './editor-store.ts';

const BOUNDS = ['start', 'end'] as const;

export function TimesError({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const code = useEditorState(editor, ({ draft }) => findContentErrors(draft.content).end?.code);
  if (!code) return null;
  return <ErrorText message={t(`errors.${code}`)} />;
}

function TimesPanel({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const times = { start: useContentField(editor, 'start'), end: useContentField(editor, 'end') };
  const [bound, setBound] = useState<(typeof BOUNDS)[number]>('start');
  const setTime = (time: string | null): void => updateContent(editor, { [bound]: time });

  return (
    <>
      <TimesError editor={editor} />
      <Row>
        <Column fill>
          <ChipGroup
            label={t('outings.times.title')}
            options={BOUNDS.map((value) => ({
              value,
              label: `${t(`outings.times.${value}`)} ${times[value] ?? '--:--'}`,
            }))}
            value={bound}
            onChange={setBound}
          />
        </Column>
        {times[bound] !== null && (
          <IconButton
            icon={mdiBackspaceOutline}
            label={t('common.form.clearField', { label: t(`outings.times.${bound}`) })}
            onPress={() => setTime(null)}
          />
        )}
      </Row>
      <TimeGrid time={times[bound]} onChange={setTime} onComplete={() => setBound('end')} />
    </>
  );
}

export const TimesChip = memo(function TimesChip({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimes } = useOutingText();
  const times = useDeferredStore(editor, ({ draft }) => formatTimes(draft.content));
  return (
    <SheetChip
      title={t('outings.times.title')}
      value={times}
      icon={times === null ? mdiClockOutline : undefined}
      selected={times !== null}
    >
      <TimesPanel editor={editor} />
    </SheetChip>
  );
});
