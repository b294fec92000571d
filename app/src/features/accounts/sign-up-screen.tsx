import { signUpInputSchema } from '@kennel/domain/accounts/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { CredentialsScreen } from './credentials-screen.tsx';
import { useSignUpMutation } from './queries.ts';

const newCredentialsSchema = signUpInputSchema.pick('email', 'password');

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(newCredentialsSchema, { email: '', password: '' });
  const signUpMutation = useSignUpMutation();
  return (
    <CredentialsScreen mode="signUp" form={form} onSubmit={signUpMutation.mutateAsync}>
      <Button
        variant="tonal"
        label={t('accounts.signUp.haveAccount')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </CredentialsScreen>
  );
}
