import { addDays, type Day } from '@kennel/domain/calendar';
import { mdiCalendarBlankOutline, mdiClose } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import type { Option } from '../chip-group.tsx';
import { ChipRow } from '../chip-row.tsx';
import { Chip } from '../chip.tsx';
import { IconButton } from '../icon-button.tsx';
import { CalendarSheet } from './calendar-sheet.tsx';
import type { DayBounds } from './typed-day-box.tsx';

export interface DateChoices extends DayBounds {
  /** Days offered as chips before the calendar; Today and Yesterday by default. */
  shortcuts?: readonly Option<Day>[];
}

interface Props extends DateChoices {
  label: string;
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  onClear?: () => void;
  /** Keeps to one scrolling line, with the calendar as an icon until it holds a day. */
  compact?: boolean;
  /** More chips for the same row. */
  children?: ReactNode;
}

/** A day chosen from shortcuts or a calendar, not bound to a form. */
export function DateChips(props: Props): ReactNode {
  const { label, value, onChange, onClear, minDay, maxDay, compact, children } = props;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const shortcuts = props.shortcuts ?? [
    { value: today, label: t('common.today') },
    { value: addDays(today, -1), label: t('common.yesterday') },
  ];
  const otherDay = shortcuts.some((shortcut) => shortcut.value === value) ? null : value;
  const prompt = t(shortcuts.length > 0 ? 'common.form.otherDate' : 'common.form.chooseDate');
  const calendarLabel = otherDay ? formatDay(otherDay) : prompt;

  return (
    <ChipRow scroll={compact} role="group" aria-label={label}>
      {shortcuts.map((shortcut) => (
        <Chip
          key={shortcut.label}
          role="radio"
          label={shortcut.label}
          selected={shortcut.value === value}
          onPress={() => onChange(shortcut.value)}
        />
      ))}
      <Chip
        icon={mdiCalendarBlankOutline}
        label={compact && !otherDay ? undefined : calendarLabel}
        aria-label={t('common.form.fieldValue', { label, value: calendarLabel })}
        selected={Boolean(otherDay)}
        onPress={() => setIsCalendarOpen(true)}
      />
      {onClear && value ? (
        <IconButton
          icon={mdiClose}
          label={t('common.form.clearField', { label })}
          onPress={onClear}
        />
      ) : null}
      {children}
      <CalendarSheet
        visible={isCalendarOpen}
        title={label}
        value={value}
        minDay={minDay}
        maxDay={maxDay}
        onChange={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </ChipRow>
  );
}
