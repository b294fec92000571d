import { type AncestorInput, ancestorInputSchema } from '@kennel/domain/pedigree/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/ui/form/form-sheet.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { useSaveAncestorMutation } from './queries.ts';

export interface AncestorDraft extends AncestorInput {
  id: string;
}

interface Props {
  title: string;
  ancestor: AncestorDraft;
  /** The dog whose pedigree is on screen. */
  rootId?: string;
  onSaved?: (ancestorId: string) => void;
  onClose: () => void;
}

export function AncestorFormSheet({ title, ancestor, rootId, onSaved, onClose }: Props): ReactNode {
  const { id, name, sex, studbookNo } = ancestor;
  const { t } = useTranslation();
  const saveMutation = useSaveAncestorMutation(id, rootId ?? id);
  const form = useSchemaForm(ancestorInputSchema, { name, sex, studbookNo: studbookNo ?? '' });

  async function saveAncestor(input: AncestorInput): Promise<void> {
    const savedAncestor = await saveMutation.mutateAsync(input);
    if (savedAncestor) onSaved?.(savedAncestor.id);
  }

  return (
    <FormSheet title={title} form={form} onSubmit={saveAncestor} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('dogs.fields.name')}
        autoFocus={name === ''}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="studbookNo"
        label={t('dogs.fields.studbookNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
