import type { OutingView } from '@kennel/domain/outings/views';
import { capitalizeFirstLetter } from '@kennel/domain/text';
import { mdiAccountGroup, mdiCloudUploadOutline, mdiPencilOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import type { Action } from '@/ui/action-sheet.tsx';
import { Badge } from '@/ui/badge.tsx';
import { HeroHeader } from '@/ui/hero-header.tsx';
import { AUDIENCE_ICONS, getAudience } from '../audience.ts';
import { useOutingText } from '../use-outing-text.ts';

interface Props {
  outing: OutingView;
  overflowActions: Action[];
  isQueued?: boolean;
}

export function OutingHeader({ outing, overflowActions, isQueued }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { getTitle, formatTimes } = useOutingText();
  const audience = getAudience(outing);
  const viewer = outing.isAuthor ? 'author' : 'others';
  const editAction = {
    label: t('common.edit'),
    icon: mdiPencilOutline,
    onPress: (): void => router.navigate(`/outings/${outing.id}/edit`),
  };

  const badges = (
    <>
      <Badge
        tone="hero"
        icon={AUDIENCE_ICONS[audience]}
        label={t(`outings.audiences.${audience}`)}
      />
      {outing.teamName !== null && (
        <Badge tone="hero" icon={mdiAccountGroup} label={outing.teamName} />
      )}
      {outing.hidePlace && <Badge tone="hero" label={t(`outings.detail.placeHidden.${viewer}`)} />}
      {outing.hideBag && <Badge tone="hero" label={t(`outings.detail.bagHidden.${viewer}`)} />}
      {isQueued && (
        <Badge tone="hero" icon={mdiCloudUploadOutline} label={t('outings.drafts.notSentYet')} />
      )}
    </>
  );

  return (
    <HeroHeader
      title={getTitle(outing)}
      subtitle={[capitalizeFirstLetter(formatDay(outing.date, 'weekday')), formatTimes(outing)]
        .filter(Boolean)
        .join(' · ')}
      actions={outing.isAuthor ? [editAction] : []}
      overflowActions={overflowActions}
      badges={badges}
    />
  );
}
