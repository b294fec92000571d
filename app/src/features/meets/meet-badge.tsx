import type { Day } from '@kennel/domain/calendar';
import { isReportDue, isUpcoming } from '@kennel/domain/meets/state';
import type { MeetSummary } from '@kennel/domain/meets/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/lib/use-today.ts';
import { Badge } from '@/ui/badge.tsx';
import type { Tone } from '@/ui/theme.ts';

const BADGE_TONES = {
  cancelled: 'danger',
  reportDue: 'gold',
  reportPending: 'neutral',
  reported: 'primary',
  unanswered: 'gold',
  yes: 'primary',
  maybe: 'info',
  no: 'neutral',
} satisfies Record<string, Tone>;

function getBadgeKind(meet: MeetSummary, today: Day): keyof typeof BADGE_TONES | null {
  if (meet.status === 'cancelled') return 'cancelled';
  if (isUpcoming(meet, today)) return meet.viewerAnswer ?? 'unanswered';
  if (isReportDue(meet, today)) return 'reportDue';
  if (meet.hasDraftReport) return 'reportPending';
  return meet.outingId ? 'reported' : null;
}

/** The user's answer until the meet's day is over, then the state of its report. */
export function MeetBadge({ meet }: { meet: MeetSummary }): ReactNode {
  const { t } = useTranslation();
  const kind = getBadgeKind(meet, useToday());
  return kind && <Badge tone={BADGE_TONES[kind]} label={t(`meets.badges.${kind}`)} />;
}
