import { credentialsSchema, type Credentials } from '@kennel/domain/accounts/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/lib/use-me.ts';
import { FormScreen } from '@/ui/form/form-screen.tsx';
import { PasswordField } from '@/ui/form/password-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { Text } from '@/ui/text.tsx';
import { EmailField } from './account-fields.tsx';
import { EmailCodeForm } from './email-code-form.tsx';
import { useRequestEmailChangeMutation } from './queries.ts';

export function EmailChangeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useMe();
  const form = useSchemaForm(credentialsSchema, { email: '', password: '' });
  const { mutateAsync: requestChange } = useRequestEmailChangeMutation();
  const [request, setRequest] = useState<Credentials | null>(null);

  async function sendCode(credentials: Credentials): Promise<Credentials> {
    await requestChange(credentials);
    return credentials;
  }

  if (request) return <EmailCodeForm email={request.email} sendCode={() => sendCode(request)} />;
  return (
    <FormScreen
      title={t('accounts.emailChange.title')}
      form={form}
      submitLabel={t('accounts.code.send')}
      onSubmit={sendCode}
      onSaved={setRequest}
    >
      <Text color="onSurfaceVariant">{t('accounts.emailChange.intro', { email })}</Text>
      <EmailField control={form.control} name="email" label={t('accounts.fields.newEmail')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.fields.password')}
        autoComplete="current-password"
      />
    </FormScreen>
  );
}
