import { profileSchema } from '@kennel/domain/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useUpdateMeMutation } from '@/lib/use-me.ts';
import { Button } from '@/ui/button.tsx';
import { ReturnKeyProvider } from '@/ui/form/return-key.tsx';
import { SubmitButton } from '@/ui/form/submit-button.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { TabHeader } from '@/ui/tab-header.tsx';
import { Text } from '@/ui/text.tsx';
import { ProfileFields } from './profile-fields.tsx';
import { useSignOutMutation } from './queries.ts';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useMe();
  const form = useSchemaForm(profileSchema, { displayName: '', handle: '' });
  const { mutateAsync: saveProfile } = useUpdateMeMutation({ showsOwnError: true });
  const signOutMutation = useSignOutMutation();
  return (
    <Screen
      header={<TabHeader title={t('accounts.onboarding.title')} subtitle={email} />}
      footer={
        <SubmitButton form={form} label={t('accounts.onboarding.submit')} onSubmit={saveProfile} />
      }
    >
      <ScrollBody gap="lg">
        <Text color="onSurfaceVariant">{t('accounts.onboarding.intro')}</Text>
        <ReturnKeyProvider form={form} onSubmit={saveProfile}>
          <ProfileFields form={form} />
        </ReturnKeyProvider>
        <Button
          variant="text"
          label={t('accounts.signOut.action')}
          loading={signOutMutation.isPending}
          onPress={signOutMutation.mutate}
        />
      </ScrollBody>
    </Screen>
  );
}
