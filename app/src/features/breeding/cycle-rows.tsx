import type { Cycle } from '@kennel/domain/breeding/cycles';
import type { Band, Period } from '@kennel/domain/breeding/periods';
import type { BreedingEventView } from '@kennel/domain/breeding/views';
import { mdiBellOffOutline, mdiBellOutline, mdiCircleOutline, mdiPencilOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { Icon } from '@/ui/icon.tsx';
import { Row } from '@/ui/layout.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, useAppTheme } from '@/ui/theme.ts';
import { BAND_COLORS } from './band-colors.ts';

const SWATCH_WIDTH = 12;

interface Props {
  dogId: string;
  cycle: Cycle<BreedingEventView>;
  isMuted: boolean;
  /** The first row of the card. */
  children?: ReactNode;
}

/** The recorded events and the computed periods of a cycle, in date order. */
export function CycleRows({ dogId, cycle, isMuted, children }: Props): ReactNode {
  const eventRows = cycle.events.map((event) => ({
    date: event.date,
    element: <EventRow key={event.id} dogId={dogId} event={event} />,
  }));
  // The row of a heat event stands for its band too.
  const periodRows = cycle.periods
    .filter(({ kind }) => kind !== 'heat')
    .map((period, index) => ({
      date: period.from,
      element: <PeriodRow key={index} period={period} isMuted={isMuted} />,
    }));
  const rows = [...periodRows, ...eventRows].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
  return (
    <RowGroup>
      {children}
      {rows.map(({ element }) => element)}
    </RowGroup>
  );
}

function EventRow({ dogId, event }: { dogId: string; event: BreedingEventView }): ReactNode {
  const { id, kind, date, sireName, puppies } = event;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const details = [formatDay(date), sireName && t('breeding.bySire', { name: sireName })];
  const names = puppies.map(({ name }) => name).join(', ');
  return (
    <ListRow
      leading={
        kind === 'heat' ? (
          <Swatch kind="heat" />
        ) : (
          <Icon path={mdiCircleOutline} size={SWATCH_WIDTH} />
        )
      }
      title={t(`breeding.kinds.${kind}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Icon path={mdiPencilOutline} size={18} color="onSurfaceVariant" />}
      onPress={() => router.navigate(`/dogs/${dogId}/breeding/${id}`)}
    >
      {puppies.length > 0 && (
        <Text variant="caption">{t('breeding.puppyNames', { count: puppies.length, names })}</Text>
      )}
    </ListRow>
  );
}

function PeriodRow({ period, isMuted }: { period: Period; isMuted: boolean }): ReactNode {
  const { kind, from, to, alert } = period;
  const { t } = useTranslation();
  const { formatDay, formatDayRange } = useFormat();
  const days = formatDayRange(from, to);
  const alertMark = alert && (
    <Row
      accessible
      gap="xs"
      role="group"
      style={styles.alert}
      aria-label={t(isMuted ? 'breeding.mutedAlertOn' : 'breeding.alertOn', {
        day: formatDay(alert.date),
      })}
    >
      <Icon
        path={isMuted ? mdiBellOffOutline : mdiBellOutline}
        size={16}
        color="onSurfaceVariant"
      />
      <Text variant="caption" style={styles.alertDate}>
        {formatDay(alert.date, 'short')}
      </Text>
    </Row>
  );
  return (
    <ListRow
      leading={<Swatch kind={kind} />}
      title={t(`breeding.bands.${kind}`)}
      subtitle={kind === 'next_heat' ? t('breeding.aboutDay', { day: days }) : days}
      trailing={alertMark}
    />
  );
}

function Swatch({ kind }: Pick<Band, 'kind'>): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[styles.swatch, { backgroundColor: colors[BAND_COLORS[kind]] }]} />;
}

const styles = StyleSheet.create({
  // With large text the date wraps instead of squeezing the title.
  alert: { maxWidth: '38%' },
  alertDate: { flexShrink: 1 },
  swatch: { width: SWATCH_WIDTH, height: 38, borderRadius: radius.sm },
});
