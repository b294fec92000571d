import { type Cycle, findAwaitedPeriod } from '@kennel/domain/breeding/cycles';
import { findLitterSireId } from '@kennel/domain/breeding/events';
import type { Period } from '@kennel/domain/breeding/periods';
import type { BreedingEventView } from '@kennel/domain/breeding/views';
import { countDaysBetween } from '@kennel/domain/calendar';
import { mdiLockOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import { Card } from '@/ui/card.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { CycleTimeline } from './cycle-timeline.tsx';
import { usePlannedMatingQuery } from './queries.ts';

/** A more distant heat is given as a date, which is easier to picture than a count of days. */
const MAX_COUNTDOWN_DAYS = 30;

interface Props {
  dogId: string;
  cycle: Cycle<BreedingEventView>;
}

function useHeadline(period: Period | undefined): string {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const today = useToday();
  if (!period) return t('breeding.headline.none');
  const { kind, from, to } = period;
  const count = countDaysBetween(today, from);
  const day = formatDay(to);
  if (kind === 'whelping') {
    if (count <= 0) return t('breeding.headline.whelpingNow');
    return t('breeding.headline.whelpingIn', { min: count, max: countDaysBetween(today, to) });
  }
  if (kind === 'mating') {
    if (count <= 0) return t('breeding.headline.favourableUntil', { day });
    return t('breeding.headline.favourableIn', { count });
  }
  if (count <= 0) return t('breeding.headline.heatDue', { day });
  if (count > MAX_COUNTDOWN_DAYS) return t('breeding.headline.heatAround', { day });
  return t('breeding.headline.heatIn', { count });
}

/** What comes next in the current cycle, above its timeline. */
export function HeadlineCard({ dogId, cycle }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const awaitedPeriod = findAwaitedPeriod(cycle, useToday());
  const headline = useHeadline(awaitedPeriod);
  const lastEvent = cycle.events.at(-1);
  // A next heat that is months away would squeeze the bands that matter now.
  const periods = cycle.periods.filter(
    (period) => period.kind !== 'next_heat' || period === awaitedPeriod,
  );
  return (
    <Card>
      <Row style={styles.header}>
        <Column fill>
          <Text variant="heading" role="heading" aria-level={2}>
            {headline}
          </Text>
          {awaitedPeriod?.kind === 'whelping' ? (
            <PregnancySummary dogId={dogId} cycle={cycle} period={awaitedPeriod} />
          ) : (
            <Text variant="caption">
              {lastEvent &&
                t(`breeding.lastEvent.${lastEvent.kind}`, { day: formatDay(lastEvent.date) })}
            </Text>
          )}
        </Column>
        <Icon
          path={mdiLockOutline}
          size={20}
          color="onSurfaceVariant"
          label={t('breeding.privateNote')}
        />
      </Row>
      <CycleTimeline cycle={{ ...cycle, periods }} />
    </Card>
  );
}

function PregnancySummary({ dogId, cycle, period }: Props & { period: Period }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const dayCount = countDaysBetween(period.anchorDate, useToday());
  const sireId = findLitterSireId(cycle.events, period.from);
  const sireName = cycle.events.find((event) => event.sireId === sireId)?.sireName;
  const litter = usePlannedMatingQuery(dogId, sireId).data;
  // With unknown grandparents, 0 % would only mean that nothing is known.
  const isInbreedingKnown = litter && (litter.inbreeding > 0 || litter.completeGenerationCount > 1);
  const details = [
    dayCount >= 0 && t('breeding.dayOfPregnancy', { count: dayCount }),
    sireName && t('breeding.bySire', { name: sireName }),
    isInbreedingKnown &&
      t('breeding.litterInbreeding', { percent: formatPercent(litter.inbreeding) }),
  ].filter(Boolean);
  return details.length > 0 && <Text variant="caption">{details.join(' · ')}</Text>;
}

const styles = StyleSheet.create({ header: { alignItems: 'flex-start' } });
