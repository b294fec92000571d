import type { ResultView } from '@kennel/domain/results/views';
import { mdiHistory } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { RowGroup } from '@/ui/row-group.tsx';
import { SettingsRow } from '@/ui/settings-row.tsx';
import { useLastSavedResult } from './queries.ts';

interface Props {
  dogId: string;
  onPress: (source: ResultView) => void;
}

/** Hounds run a trial as a pack, so the event entered for one dog is offered for the next. */
export function SameEventRow({ dogId, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  // Kept in state, since saving this form replaces the last result before the screen closes.
  const [lastResult] = useState(useLastSavedResult());
  if (!lastResult || lastResult.dogId === dogId) return null;

  return (
    <RowGroup>
      <SettingsRow
        icon={mdiHistory}
        title={t('results.sameEvent')}
        subtitle={`${lastResult.event} · ${formatDay(lastResult.date)}`}
        trailing={null}
        onPress={() => onPress(lastResult)}
      />
    </RowGroup>
  );
}
