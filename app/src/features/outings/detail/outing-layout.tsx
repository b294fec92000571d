import type { OutingView } from '@kennel/domain/outings/views';
import { capitalizeFirstLetter } from '@kennel/domain/text';
import { mdiAccountGroup, mdiBugle, mdiCloudUploadOutline, mdiPencilOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import type { Action } from '@/ui/action-sheet.tsx';
import { Badge } from '@/ui/badge.tsx';
import { HeroScreen, type HeroScreenProps } from '@/ui/hero-screen.tsx';
import { AUDIENCE_ICONS, getAudience } from '../audience.ts';
import { useOutingText } from '../use-outing-text.ts';

interface Props extends Omit<HeroScreenProps, 'header'> {
  outing: OutingView;
  overflowActions?: Action[];
  isQueued?: boolean;
}

export function OutingLayout({
  outing,
  overflowActions,
  isQueued,
  ...screenProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { getTitle, formatKind, formatTimes } = useOutingText();
  const kind = formatKind(outing);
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
        icon={AUDIENCE_ICONS[outing.visibility]}
        label={t(`outings.audiences.${audience}`)}
      />
      {kind !== '' && <Badge tone="hero" icon={mdiBugle} label={kind} />}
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

  const header = {
    title: getTitle(outing),
    subtitle: [capitalizeFirstLetter(formatDay(outing.date, 'weekday')), formatTimes(outing)]
      .filter(Boolean)
      .join(' · '),
    actions: outing.isAuthor ? [editAction] : [],
    overflowActions,
    badges,
  };

  return <HeroScreen {...screenProps} header={header} />;
}
