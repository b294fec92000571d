import { profileSchema } from '@kennel/domain/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useUpdateMeMutation } from '@/lib/use-me.ts';
import { FormScreen } from '@/ui/form/form-screen.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { ProfileFields } from './profile-fields.tsx';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { displayName, handle } = useMe();
  const form = useSchemaForm(profileSchema, {
    displayName: displayName ?? '',
    handle: handle ?? '',
  });
  const updateMeMutation = useUpdateMeMutation({ showsOwnError: true });
  return (
    <FormScreen
      title={t('accounts.profile.title')}
      form={form}
      onSubmit={updateMeMutation.mutateAsync}
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}
