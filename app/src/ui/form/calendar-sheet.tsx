import './picker-translations.ts';
import { toDay, toLocalDate, type Day } from '@kennel/domain/calendar';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import { useFormat } from '@/i18n/use-format.ts';
import { AfterPaint } from '../after-paint.tsx';
import { BottomSheet } from '../bottom-sheet.tsx';
import { Card } from '../card.tsx';
import { TypedDayBox, type DayBounds } from './typed-day-box.tsx';

const YEAR_RANGE = { startYear: 1970, endYear: 2099 };

interface Props extends DayBounds {
  visible: boolean;
  title: string;
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  onClose: () => void;
}

/** A month grid on which one tap chooses the day. A distant date can be typed instead. */
export function CalendarSheet(props: Props): ReactNode {
  const { visible, title, value, minDay, maxDay, onChange, onClose } = props;
  const { locale } = useFormat();
  const validRange = {
    startDate: minDay ? startOfDay(toLocalDate(minDay)) : undefined,
    endDate: maxDay ? endOfDay(toLocalDate(maxDay)) : undefined,
  };

  function selectDay(day: Day): void {
    onChange(day);
    onClose();
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <TypedDayBox minDay={minDay} maxDay={maxDay} onComplete={selectDay} />
      <Card style={styles.calendar}>
        <AfterPaint>
          <Calendar
            {...YEAR_RANGE}
            mode="single"
            startWeekOnMonday
            locale={locale}
            date={value ? toLocalDate(value) : undefined}
            validRange={validRange}
            onChange={({ date }) => date && selectDay(toDay(date))}
          />
        </AfterPaint>
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The calendar fills its parent; this height fits a month that spans six weeks.
  calendar: { height: 440, padding: 0, overflow: 'hidden' },
});
