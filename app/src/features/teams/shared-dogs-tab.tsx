import type { TeamSummary } from '@kennel/domain/teams/views';
import { mdiDog } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PackRow } from '@/features/dogs/pack-row.tsx';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { useEditableMe } from '@/lib/use-me.ts';
import { useCurrentSeasonFigures } from '@/features/seasons/queries.ts';
import { useToday } from '@/lib/use-today.ts';
import { EmptyState } from '@/ui/empty-state.tsx';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { List } from '@/ui/list.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { SwitchRow } from '@/ui/switch-row.tsx';
import { ShareDogsSheet } from './share-dogs-sheet.tsx';
import { getTeamDogs } from './team-summary.ts';

export function SharedDogsTab({ team }: { team: TeamSummary }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const figuresByDogId = useCurrentSeasonFigures(team.id);
  const packQuery = usePackQuery();
  const [isSharing, setIsSharing] = useState(false);
  const dogs = getTeamDogs(packQuery.data, team.id);
  return (
    <>
      <QueryView query={packQuery}>
        {() => (
          <List
            items={dogs}
            getKey={(dog) => dog.id}
            renderItem={(dog) => (
              <PackRow dog={dog} today={today} figures={figuresByDogId.get(dog.id)} />
            )}
            onRefresh={packQuery.refetch}
            header={dogs.some((dog) => dog.isOwn) && <DogNamingSetting />}
            empty={
              <EmptyState
                icon={mdiDog}
                title={t('teams.sharing.emptyTitle')}
                message={t('teams.sharing.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      <FloatingAction
        icon={mdiDog}
        label={t('teams.sharing.action')}
        onPress={() => setIsSharing(true)}
      />
      {isSharing && <ShareDogsSheet team={team} onClose={() => setIsSharing(false)} />}
    </>
  );
}

function DogNamingSetting(): ReactNode {
  const { t } = useTranslation();
  const { me, updateMe } = useEditableMe();
  return (
    <RowGroup>
      <SwitchRow
        label={t('teams.naming.label')}
        hint={t('teams.naming.hint')}
        value={me.allowsDogNaming}
        onChange={(allowsDogNaming) => updateMe({ allowsDogNaming })}
      />
    </RowGroup>
  );
}
