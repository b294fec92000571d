import { dogInputSchema } from '@kennel/domain/dogs/schemas';
import type { OwnDogView } from '@kennel/domain/dogs/views';
import type { ReactNode } from 'react';
import { FormSheet } from '@/ui/form/form-sheet.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { useSaveDogMutation } from './queries.ts';
import { StatusFields } from './status-fields.tsx';

export function StatusSheet({ dog, onClose }: { dog: OwnDogView; onClose: () => void }): ReactNode {
  const { id, name, sex, status, restingUntil } = dog;
  const form = useSchemaForm(dogInputSchema, { name, sex, status, restingUntil });
  const saveMutation = useSaveDogMutation(id);
  return (
    <FormSheet title={name} form={form} onSubmit={saveMutation.mutateAsync} onClose={onClose}>
      <StatusFields control={form.control} />
    </FormSheet>
  );
}
