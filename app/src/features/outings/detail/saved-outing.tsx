import type { OutingView } from '@kennel/domain/outings/views';
import { mdiEyeOutline, mdiThermometer } from '@mdi/js';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Action } from '@/ui/action-sheet.tsx';
import { getAudience } from '../audience.ts';
import { useDiscardAction } from '../drafts/use-discard-action.ts';
import { AuthorNotice } from './author-notice.tsx';
import { OutingCards } from './outing-cards.tsx';
import { OutingLayout } from './outing-layout.tsx';
import { PreviewSheet } from './preview-sheet.tsx';
import { WeatherSheet } from './weather-sheet.tsx';

/** What features that depend on outings add to the screen. */
export interface OutingSlots {
  scrollRef?: RefObject<ScrollView | null>;
  getExtraActions?: (outing: OutingView) => Action[];
  renderStart?: (outing: OutingView) => ReactNode;
  renderEnd?: (outing: OutingView) => ReactNode;
  renderFooter?: (outing: OutingView) => ReactNode;
}

export function SavedOuting({
  outing,
  scrollRef,
  ...slots
}: OutingSlots & { outing: OutingView }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [openSheet, setOpenSheet] = useState<'weather' | 'preview' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isMeetReport = outing.status === 'draft';
  const deleteAction = useDiscardAction(outing.id, isMeetReport ? 'report' : 'outing');

  const actions = [...(slots.getExtraActions?.(outing) ?? [])];
  if (outing.isAuthor && !isMeetReport) {
    actions.push({
      label: t(outing.weather ? 'outings.weather.correct' : 'outings.weather.add'),
      icon: mdiThermometer,
      onPress: () => setOpenSheet('weather'),
    });
  }
  if (outing.isAuthor && getAudience(outing) !== 'private') {
    actions.push({
      label: t('outings.visibility.preview'),
      icon: mdiEyeOutline,
      onPress: () => setOpenSheet('preview'),
    });
  }
  if (outing.isAuthor) actions.push(deleteAction);

  return (
    <OutingLayout
      outing={outing}
      overflowActions={actions}
      footer={slots.renderFooter?.(outing)}
      scrollRef={scrollRef}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {outing.isAuthor && <AuthorNotice outing={outing} />}
      {slots.renderStart?.(outing)}
      <OutingCards outing={outing} />
      {slots.renderEnd?.(outing)}
      {openSheet === 'weather' && <WeatherSheet outing={outing} onClose={closeSheet} />}
      {openSheet === 'preview' && <PreviewSheet outingId={outing.id} onClose={closeSheet} />}
    </OutingLayout>
  );
}
