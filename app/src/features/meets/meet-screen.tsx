import type { MeetView } from '@kennel/domain/meets/views';
import { mdiAccountGroup, mdiMapMarker } from '@mdi/js';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge.tsx';
import { HeroScreen } from '@/ui/hero-screen.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { AnswerBar } from './answer-bar.tsx';
import { MeetOverview } from './meet-overview.tsx';
import { useMeetQuery } from './queries.ts';
import { ReportButton } from './report-button.tsx';
import { RollList } from './roll-list.tsx';
import { useMeetActions } from './use-meet-actions.ts';
import { useMeetLabels } from './use-meet-labels.ts';

export function MeetScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const meetQuery = useMeetQuery(id);
  return (
    <QueryView query={meetQuery} screenTitle={t('meets.meet')}>
      {(meet) => <MeetDetail key={meet.id} meet={meet} onRefresh={meetQuery.refetch} />}
    </QueryView>
  );
}

interface Props {
  meet: MeetView;
  onRefresh: () => Promise<unknown>;
}

function MeetDetail({ meet, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const { title, schedule } = useMeetLabels(meet);
  const actions = useMeetActions(meet);
  const isPlanned = meet.status === 'planned';

  const badges = (
    <>
      <Badge tone="hero" icon={mdiAccountGroup} label={meet.teamName} />
      {meet.commune !== null && <Badge tone="hero" icon={mdiMapMarker} label={meet.commune} />}
      {meet.status === 'converted' && <Badge tone="hero" label={t('meets.converted')} />}
    </>
  );
  const footer = (isPlanned || meet.outingId !== null) && (
    <>
      {isPlanned && <AnswerBar meet={meet} />}
      <ReportButton meet={meet} />
    </>
  );

  return (
    <HeroScreen
      header={{ title, subtitle: schedule, badges, ...actions }}
      footer={footer}
      onRefresh={onRefresh}
    >
      <MeetOverview meet={meet} />
      <RollList roll={meet.roll} />
    </HeroScreen>
  );
}
