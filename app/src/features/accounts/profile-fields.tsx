import type { profileSchema } from '@kennel/domain/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/ui/form/text-field.tsx';
import type { SchemaForm } from '@/ui/form/use-schema-form.ts';

type Profile = typeof profileSchema.infer;

export function ProfileFields({ form }: { form: SchemaForm<Profile, Profile> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('accounts.fields.displayName')}
        hint={t('accounts.fields.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="handle"
        label={t('accounts.fields.handle')}
        hint={t('accounts.fields.handleHint')}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
