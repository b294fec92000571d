import { dogGroupInputSchema } from '@kennel/domain/dogs/schemas';
import type { DogGroupView } from '@kennel/domain/dogs/views';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useRecordId } from '@/lib/use-record-id.ts';
import { FormScreen } from '@/ui/form/form-screen.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { QueryView } from '@/ui/query-view.tsx';
import { DogPicker } from './dog-picker.tsx';
import {
  useDeleteDogGroupMutation,
  useDogGroupsQuery,
  useSaveDogGroupMutation,
} from './queries.ts';

/** Edits the group of the route's `id`, or creates one when no group has it (`/dog-groups/new`). */
export function GroupScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useDogGroupsQuery()} screenTitle={t('dogs.groups.title')}>
      {(groups) => <GroupEditor group={groups.find((group) => group.id === id)} />}
    </QueryView>
  );
}

function GroupEditor({ group }: { group?: DogGroupView }): ReactNode {
  const { t } = useTranslation();
  const groupId = useRecordId(group?.id);
  const saveMutation = useSaveDogGroupMutation(groupId);
  const deleteMutation = useDeleteDogGroupMutation(groupId);
  const form = useSchemaForm(dogGroupInputSchema, {
    name: group?.name ?? '',
    dogIds: group?.dogIds ?? [],
  });
  const deletion = group && {
    title: t('dogs.groups.deleteTitle', { name: group.name }),
    message: t('dogs.groups.deleteMessage'),
    onDelete: deleteMutation.mutateAsync,
  };

  return (
    <FormScreen
      title={t(group ? 'dogs.groups.editTitle' : 'dogs.groups.newTitle')}
      form={form}
      onSubmit={saveMutation.mutateAsync}
      deletion={deletion}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('dogs.fields.name')}
        placeholder={t('dogs.groups.nameExample')}
        // The dogs are still to be chosen, so the return key must not submit.
        onSubmitEditing={Keyboard.dismiss}
      />
      <Controller
        control={form.control}
        name="dogIds"
        render={({ field }) => (
          <DogPicker
            label={t('dogs.groups.dogs')}
            value={field.value ?? []}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}
