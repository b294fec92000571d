import { credentialsSchema } from '@kennel/domain/accounts/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { CredentialsScreen } from './credentials-screen.tsx';
import { useSignInMutation } from './queries.ts';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(credentialsSchema, { email: '', password: '' });
  const signInMutation = useSignInMutation();
  return (
    <CredentialsScreen mode="signIn" form={form} onSubmit={signInMutation.mutateAsync}>
      <Button
        variant="text"
        label={t('accounts.signIn.forgotPassword')}
        onPress={() =>
          router.navigate({
            pathname: '/reset-password',
            params: { email: form.getValues('email') },
          })
        }
      />
      <Button
        variant="tonal"
        label={t('accounts.signIn.createAccount')}
        onPress={() => router.navigate('/sign-up')}
      />
    </CredentialsScreen>
  );
}
