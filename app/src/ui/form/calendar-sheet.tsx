import './picker-translations.ts';
import { isDay, toDay, toLocalDate, type Day } from '@kennel/domain/calendar';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, DatePickerInput } from 'react-native-paper-dates';
import { useFormat } from '@/i18n/use-format.ts';
import { BottomSheet } from '../bottom-sheet.tsx';
import { Card } from '../card.tsx';
import { radius } from '../theme.ts';

const YEAR_RANGE = { startYear: 1970, endYear: 2099 };

export interface DayBounds {
  minDay?: Day;
  maxDay?: Day;
}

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
  const { t } = useTranslation();
  const { locale } = useFormat();
  const validRange = {
    startDate: minDay ? startOfDay(toLocalDate(minDay)) : undefined,
    endDate: maxDay ? endOfDay(toLocalDate(maxDay)) : undefined,
  };

  function chooseDate(date: Date | undefined): void {
    if (!date || !isDay(toDay(date))) return;
    onChange(toDay(date));
    onClose();
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <View>
        <DatePickerInput
          mode="outlined"
          inputMode="start"
          withModal={false}
          locale={locale}
          label={t('common.form.typeDate')}
          aria-label={t('common.form.typeDate')}
          value={undefined}
          validRange={validRange}
          onChange={chooseDate}
          outlineStyle={styles.inputOutline}
        />
      </View>
      <Card style={styles.calendar}>
        <Calendar
          {...YEAR_RANGE}
          mode="single"
          startWeekOnMonday
          locale={locale}
          date={value ? toLocalDate(value) : undefined}
          validRange={validRange}
          onChange={({ date }) => chooseDate(date)}
        />
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  inputOutline: { borderRadius: radius.md },
  calendar: { height: 420, padding: 0, overflow: 'hidden' },
});
