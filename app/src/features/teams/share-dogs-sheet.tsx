import type { DogView } from '@kennel/domain/dogs/views';
import { sharedDogsInputSchema } from '@kennel/domain/teams/schemas';
import type { TeamSummary } from '@kennel/domain/teams/views';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DogPicker } from '@/features/dogs/dog-picker.tsx';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { FormSheet } from '@/ui/form/form-sheet.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { QuerySheet } from '@/ui/query-sheet.tsx';
import { Text } from '@/ui/text.tsx';
import { useSetSharedDogsMutation } from './mutations.ts';

interface Props {
  team: TeamSummary;
  onClose: () => void;
}

export function ShareDogsSheet({ team, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <QuerySheet query={usePackQuery()} title={t('teams.sharing.action')} onClose={onClose}>
      {(pack) => <SharedDogsForm team={team} pack={pack} onClose={onClose} />}
    </QuerySheet>
  );
}

function SharedDogsForm({ team, pack, onClose }: Props & { pack: DogView[] }): ReactNode {
  const { t } = useTranslation();
  const sharedDogs = pack.filter((dog) => dog.isOwn && dog.teamIds.includes(team.id));
  const form = useSchemaForm(sharedDogsInputSchema, { dogIds: sharedDogs.map((dog) => dog.id) });
  const { field } = useController({ control: form.control, name: 'dogIds' });
  const saveMutation = useSetSharedDogsMutation(team.id);
  return (
    <FormSheet
      title={t('teams.sharing.action')}
      form={form}
      onSubmit={saveMutation.mutateAsync}
      onClose={onClose}
    >
      <DogPicker
        label={t('teams.sharing.pickerLabel', { team: team.name })}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="caption">{t('teams.sharing.privacy')}</Text>
    </FormSheet>
  );
}
