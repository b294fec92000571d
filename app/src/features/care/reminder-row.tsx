import type { CareReminderView } from '@kennel/domain/care/views';
import { mdiCheck } from '@mdi/js';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useToday } from '@/lib/use-today.ts';
import { Button } from '@/ui/button.tsx';
import { IconDisc } from '@/ui/icon-disc.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { spacing } from '@/ui/theme.ts';
import { CARE_ICONS } from './care-icons.ts';
import { DueDay } from './due-day.tsx';
import { useCareText } from './use-care-text.ts';
import { useEntryNavigation } from './use-entry-navigation.ts';

// Past this scale, the title needs the width of the icon to keep its words whole.
const MAX_FONT_SCALE_WITH_ICON = 1.3;

interface Props {
  entry: CareReminderView;
  /** On a dog's profile, "Done" applies to that dog alone. */
  dogId?: string;
  onPress: (entry: CareReminderView) => void;
}

export const ReminderRow = memo(function ReminderRow({ entry, dogId, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { getShortTitle, getTitle, describeTargets } = useCareText();
  const { repeatEntry } = useEntryNavigation(entry);
  const { dueOn, dogIds } = entry.reminder;
  const isOverdue = dueOn < useToday();
  const hasIcon = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICON;
  const details = [entry.product, !dogId && describeTargets(dogIds)];
  return (
    <ListRow
      leading={
        hasIcon && (
          <IconDisc icon={CARE_ICONS[entry.type]} tone={isOverdue ? 'danger' : 'primary'} />
        )
      }
      title={getShortTitle(entry)}
      subtitle={details.filter(Boolean).join('\n')}
      onPress={() => onPress(entry)}
      action={
        <Button
          icon={mdiCheck}
          label={t('care.reminder.done')}
          aria-label={t('care.reminder.doneLabel', { title: getTitle(entry) })}
          onPress={() => repeatEntry(dogId)}
          style={styles.done}
        />
      }
    >
      <DueDay dueOn={dueOn} />
    </ListRow>
  );
});

const styles = StyleSheet.create({ done: { paddingHorizontal: spacing.md, gap: spacing.xs } });
