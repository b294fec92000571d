import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/lib/use-today.ts';
import { DateChips } from '@/ui/form/date-chips.tsx';
import { updateContent, useContentField, type EditorProps } from './editor-store.ts';
import { TimesChip, TimesError } from './times-chip.tsx';

export function DayChips({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const date = useContentField(editor, 'date');
  return (
    <>
      <DateChips
        compact
        label={t('outings.fields.date')}
        value={date}
        maxDay={today}
        onChange={(day) => updateContent(editor, { date: day })}
      >
        <TimesChip editor={editor} />
      </DateChips>
      <TimesError editor={editor} />
    </>
  );
}
