import {
  passwordResetRequestSchema,
  passwordResetInputSchema,
} from '@kennel/domain/accounts/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/ui/form/password-field.tsx';
import { ReturnKeyProvider } from '@/ui/form/return-key.tsx';
import { SubmitButton } from '@/ui/form/submit-button.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { Header } from '@/ui/header.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { Text } from '@/ui/text.tsx';
import { CodeField, EmailField } from './account-fields.tsx';
import { useRequestResetCodeMutation, useResetPasswordMutation } from './queries.ts';
import { ResendCodeButton } from './resend-code-button.tsx';

function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useSchemaForm(passwordResetRequestSchema, { email: params.email ?? '' });
  const requestCodeMutation = useRequestResetCodeMutation();

  async function sendCode({ email }: { email: string }): Promise<void> {
    await requestCodeMutation.mutateAsync({ email });
    onCodeSent(email);
  }

  return (
    <Screen
      header={<Header title={t('accounts.reset.title')} />}
      footer={<SubmitButton form={form} label={t('accounts.code.send')} onSubmit={sendCode} />}
    >
      <ScrollBody gap="lg">
        <Text color="onSurfaceVariant">{t('accounts.reset.intro')}</Text>
        <ReturnKeyProvider form={form} onSubmit={sendCode}>
          <EmailField control={form.control} name="email" label={t('accounts.fields.email')} />
        </ReturnKeyProvider>
      </ScrollBody>
    </Screen>
  );
}

function NewPasswordStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordResetInputSchema, { email, code: '', newPassword: '' });
  const requestCodeMutation = useRequestResetCodeMutation();
  const { mutateAsync: resetPassword } = useResetPasswordMutation();
  return (
    <Screen
      header={<Header title={t('accounts.reset.title')} onLeave={onBack} />}
      footer={
        <SubmitButton form={form} label={t('accounts.reset.submit')} onSubmit={resetPassword} />
      }
    >
      <ScrollBody gap="lg">
        <Text color="onSurfaceVariant">{t('accounts.reset.codeSent', { email })}</Text>
        <ReturnKeyProvider form={form} onSubmit={resetPassword}>
          <CodeField control={form.control} name="code" label={t('accounts.fields.code')} />
          <PasswordField
            control={form.control}
            name="newPassword"
            label={t('accounts.fields.newPassword')}
            hint={t('accounts.fields.newPasswordHint')}
            autoComplete="new-password"
          />
        </ReturnKeyProvider>
        <ResendCodeButton sendCode={() => requestCodeMutation.mutateAsync({ email })} />
      </ScrollBody>
    </Screen>
  );
}

export function PasswordResetScreen(): ReactNode {
  const [email, setEmail] = useState<string | null>(null);
  if (email === null) return <EmailStep onCodeSent={setEmail} />;
  return <NewPasswordStep email={email} onBack={() => setEmail(null)} />;
}
