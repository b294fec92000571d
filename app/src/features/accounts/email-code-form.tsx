import { codeInputSchema } from '@kennel/domain/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { FormScreen } from '@/ui/form/form-screen.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { Text } from '@/ui/text.tsx';
import { useGoBack } from '@/ui/use-go-back.ts';
import { CodeField } from './account-fields.tsx';
import { useConfirmEmailMutation } from './queries.ts';
import { ResendCodeButton } from './resend-code-button.tsx';

interface Props {
  /** The address that the code was sent to. */
  email: string;
  sendCode: () => Promise<unknown>;
  children?: ReactNode;
}

export function EmailCodeForm({ email, sendCode, children }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useDevice();
  const form = useSchemaForm(codeInputSchema, { code: '' });
  const confirmEmailMutation = useConfirmEmailMutation();

  function handleConfirmed(): void {
    showToast(t('accounts.confirmation.done'));
    goBack();
  }

  return (
    <FormScreen
      title={t('accounts.confirmation.title')}
      form={form}
      submitLabel={t('accounts.confirmation.submit')}
      onSubmit={confirmEmailMutation.mutateAsync}
      onSaved={handleConfirmed}
    >
      <Text color="onSurfaceVariant">{t('accounts.confirmation.intro', { email })}</Text>
      <CodeField control={form.control} name="code" label={t('accounts.fields.code')} />
      <ResendCodeButton sendCode={sendCode} />
      {children}
    </FormScreen>
  );
}
