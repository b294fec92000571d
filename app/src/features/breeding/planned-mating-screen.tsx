import { mdiFamilyTree } from '@mdi/js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDogQuery, usePackQuery } from '@/features/dogs/queries.ts';
import { InbreedingCard } from '@/features/pedigree/inbreeding-card.tsx';
import { useFormat } from '@/i18n/use-format.ts';
import { Button } from '@/ui/button.tsx';
import { DetailRow } from '@/ui/detail-row.tsx';
import { Header } from '@/ui/header.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { Text } from '@/ui/text.tsx';
import { usePlannedMatingQuery } from './queries.ts';
import { SireField } from './sire-field.tsx';

const REFERENCE_MATINGS = [
  { relation: 'firstCousins', inbreeding: 1 / 16 },
  { relation: 'halfSiblings', inbreeding: 1 / 8 },
  { relation: 'fullSiblings', inbreeding: 1 / 4 },
] as const;

/** Lets the owner try sires for a female, and see the inbreeding of each litter. */
export function PlannedMatingScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const female = useDogQuery(id).data;
  const [sireId, setSireId] = useState<string | null>(null);
  const recordButton = sireId !== null && (
    <Button
      variant="main"
      label={t('breeding.plan.record')}
      onPress={() => router.replace(`/dogs/${id}/breeding/new?kind=mating&sireId=${sireId}`)}
    />
  );
  return (
    <Screen
      header={<Header title={t('breeding.plan.title')} subtitle={female?.name} />}
      footer={recordButton}
    >
      <ScrollBody>
        <Text color="onSurfaceVariant">{t('breeding.plan.introduction')}</Text>
        <SireField sireId={sireId} onChange={setSireId} />
        {sireId !== null && <PlannedLitter damId={id} sireId={sireId} />}
        <SectionTitle title={t('breeding.plan.comparison')} />
        <RowGroup>
          {REFERENCE_MATINGS.map(({ relation, inbreeding }) => (
            <DetailRow
              key={relation}
              label={t(`breeding.plan.${relation}`)}
              value={formatPercent(inbreeding)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

function PlannedLitter({ damId, sireId }: { damId: string; sireId: string }): ReactNode {
  const { t } = useTranslation();
  const isOwnDog = usePackQuery().data?.some(({ id }) => id === sireId);
  return (
    <>
      <QueryView query={usePlannedMatingQuery(damId, sireId)}>
        {(litter) => <InbreedingCard title={t('breeding.plan.inbreeding')} summary={litter} />}
      </QueryView>
      <Button
        icon={mdiFamilyTree}
        label={t('breeding.plan.openPedigree')}
        onPress={() =>
          router.navigate(isOwnDog ? `/dogs/${sireId}?tab=pedigree` : `/ancestors/${sireId}`)
        }
      />
    </>
  );
}
