import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/ui/list-row.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { SwitchRow } from '@/ui/switch-row.tsx';
import { useBreedingSettingsMutation } from './queries.ts';

export function BreedingOptions({
  dogId,
  isMuted,
}: {
  dogId: string;
  isMuted: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { isPending, variables, mutate } = useBreedingSettingsMutation(dogId);
  return (
    <RowGroup>
      <ListRow
        title={t('breeding.plan.title')}
        subtitle={t('breeding.plan.summary')}
        onPress={() => router.navigate(`/dogs/${dogId}/planned-mating`)}
      />
      <SwitchRow
        label={t('breeding.alerts')}
        hint={t('breeding.alertsHint')}
        value={!(isPending ? variables.isMuted : isMuted)}
        onChange={(hasAlerts) => mutate({ isMuted: !hasAlerts })}
      />
    </RowGroup>
  );
}
