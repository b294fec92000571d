import { addDays } from '@kennel/domain/calendar';
import { isReportDue } from '@kennel/domain/meets/state';
import { MEET_PERIODS, type MeetPeriod } from '@kennel/domain/meets/schemas';
import { mdiCalendarBlankOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/lib/use-today.ts';
import { Banner } from '@/ui/banner.tsx';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { PagedList } from '@/ui/paged-list.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { MeetCard } from './meet-card.tsx';
import { useMeetsQuery } from './queries.ts';

/** For this long after a meet, its admin sees it above the upcoming ones until it is reported. */
const REPORT_PROMPT_DAYS = 6;

interface Props {
  teamId: string;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function MeetList({ teamId, header, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<MeetPeriod>('upcoming');
  const queries = {
    upcoming: useMeetsQuery(teamId, 'upcoming'),
    past: useMeetsQuery(teamId, 'past'),
  };
  const firstPromptedDay = addDays(today, -REPORT_PROMPT_DAYS);
  const unreportedMeets = (queries.past.data ?? []).filter(
    (meet) => meet.date >= firstPromptedDay && isReportDue(meet, today),
  );

  const periodChips = (
    <ChipGroup
      label={t('meets.title')}
      options={MEET_PERIODS.map((value) => ({ value, label: t(`meets.periods.${value}`) }))}
      value={period}
      onChange={setPeriod}
    />
  );

  return (
    <PagedList
      variant="cards"
      query={queries[period]}
      getKey={(meet) => meet.id}
      renderItem={(meet) => <MeetCard meet={meet} />}
      onRefresh={onRefresh}
      header={
        <>
          {header}
          <SectionTitle title={t('meets.title')} action={periodChips} />
          {period === 'upcoming' &&
            unreportedMeets.map((meet) => <MeetCard key={meet.id} meet={meet} />)}
        </>
      }
      empty={
        <Banner
          tone="neutral"
          icon={mdiCalendarBlankOutline}
          title={t(`meets.empty.${period}.title`)}
          message={t(`meets.empty.${period}.message`)}
        />
      }
    />
  );
}
