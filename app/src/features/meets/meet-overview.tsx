import { isUpcoming } from '@kennel/domain/meets/state';
import type { MeetView } from '@kennel/domain/meets/views';
import { mdiCalendarRemoveOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useToday } from '@/lib/use-today.ts';
import { Banner } from '@/ui/banner.tsx';
import { Card } from '@/ui/card.tsx';
import { Figure } from '@/ui/figure.tsx';
import { Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { CalendarButton } from './calendar-button.tsx';

export function MeetOverview({ meet }: { meet: MeetView }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const figures = [
    ['hunters', meet.hunterCount],
    ['dogs', meet.dogCount],
    ['unanswered', meet.roll.filter(({ answer }) => answer === null).length],
  ] as const;
  return (
    <>
      {meet.status === 'cancelled' && (
        <Banner
          tone="danger"
          icon={mdiCalendarRemoveOutline}
          message={t('errors.meet_cancelled')}
        />
      )}
      {meet.status === 'converted' && meet.outingId === null && (
        <Banner
          message={t(meet.hasDraftReport ? 'meets.report.pending' : 'meets.report.unavailable')}
        />
      )}
      <Card>
        <Row>
          {figures.map(([name, count]) => (
            <Figure
              key={name}
              value={String(count)}
              label={t(`meets.figures.${name}`, { count })}
            />
          ))}
        </Row>
        {meet.note !== null && (
          <>
            <Divider />
            <Text selectable>{meet.note}</Text>
          </>
        )}
      </Card>
      {isUpcoming(meet, today) && <CalendarButton meet={meet} />}
    </>
  );
}
