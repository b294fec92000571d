import { findContentErrors } from '@kennel/domain/outings/content';
import { mdiClockOutline, mdiBackspaceOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { ErrorText } from '@/ui/error-text.tsx';
import { Field } from '@/ui/form/field.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { useOutingText } from '../use-outing-text.ts';
import { updateContent, useContentField, useEditorState } from './editor-store.ts';
import type { EditorProps } from './editor-store.ts';
import { NumberGrid } from './number-grid.tsx';
import { SheetChip } from './sheet-chip.tsx';

const BOUNDS = ['start', 'end'] as const;
const HOURS = listTwoDigitNumbers(24, 1);
const MINUTES = listTwoDigitNumbers(12, 5);

function listTwoDigitNumbers(length: number, step: number): string[] {
  return Array.from({ length }, (_item, index) => String(index * step).padStart(2, '0'));
}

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
  const [hour = null, minute = null] = times[bound]?.split(':') ?? [];
  const setTime = (time: string | null): void => updateContent(editor, { [bound]: time });

  function selectMinute(nextMinute: string): void {
    setTime(`${hour}:${nextMinute}`);
    setBound('end');
  }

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
        {hour !== null && (
          <IconButton
            icon={mdiBackspaceOutline}
            label={t('common.form.clearField', { label: t(`outings.times.${bound}`) })}
            onPress={() => setTime(null)}
          />
        )}
      </Row>
      <Field label={t('outings.times.hour')}>
        <NumberGrid
          label={t('outings.times.hour')}
          values={HOURS}
          selectedValue={hour}
          onPress={(nextHour) => setTime(`${nextHour}:${minute ?? '00'}`)}
        />
      </Field>
      <Field label={t('outings.times.minutes')}>
        <NumberGrid
          label={t('outings.times.minutes')}
          values={MINUTES}
          selectedValue={minute}
          disabled={hour === null}
          onPress={selectMinute}
        />
      </Field>
    </>
  );
}

export function TimesChip({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimes } = useOutingText();
  const times = useEditorState(editor, ({ draft }) => formatTimes(draft.content));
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
}
