import type { Credentials } from '@kennel/domain/accounts/schemas';
import { mdiCloudOffOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppServices } from '@/lib/app-services.ts';
import { Banner } from '@/ui/banner.tsx';
import { Button } from '@/ui/button.tsx';
import { PasswordField } from '@/ui/form/password-field.tsx';
import { ReturnKeyProvider } from '@/ui/form/return-key.tsx';
import { SubmitButton } from '@/ui/form/submit-button.tsx';
import type { SchemaForm } from '@/ui/form/use-schema-form.ts';
import { Column } from '@/ui/layout.tsx';
import { Screen } from '@/ui/screen.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { readableColumn, spacing, useAppTheme } from '@/ui/theme.ts';
import { EmailField } from './account-fields.tsx';
import { useRetryingSubmit } from './use-retrying-submit.ts';
import { WelcomeHeader } from './welcome-header.tsx';

interface Props {
  mode: 'signIn' | 'signUp';
  form: SchemaForm<Credentials, Credentials>;
  onSubmit: (credentials: Credentials) => Promise<unknown>;
  /** Links to the other ways in. */
  children: ReactNode;
}

export function CredentialsScreen({ mode, form, onSubmit, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { submit, isUnavailable } = useRetryingSubmit(form, onSubmit);
  const wasRevoked = useStore(useAppServices().sessionManager.store, (state) => state.wasRevoked);
  const isSignUp = mode === 'signUp';

  const footer = (
    <>
      {isUnavailable && (
        <Banner
          tone="danger"
          icon={mdiCloudOffOutline}
          title={t('accounts.unavailable.title')}
          message={t('accounts.unavailable.message')}
        />
      )}
      <SubmitButton
        form={form}
        label={isUnavailable ? t('common.retry') : t(`accounts.${mode}.submit`)}
        onSubmit={submit}
      />
    </>
  );

  return (
    <Screen
      header={<View style={{ height: insets.top, backgroundColor: colors.hero }} />}
      footer={footer}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <WelcomeHeader />
        <Column gap="md" style={styles.form}>
          <SectionTitle title={t(`accounts.${mode}.title`)} />
          {wasRevoked && !isSignUp && <Banner message={t('accounts.signIn.sessionEnded')} />}
          <ReturnKeyProvider form={form} onSubmit={submit}>
            <EmailField control={form.control} name="email" label={t('accounts.fields.email')} />
            <PasswordField
              control={form.control}
              name="password"
              label={t('accounts.fields.password')}
              hint={isSignUp ? t('accounts.fields.newPasswordHint') : undefined}
              autoComplete={isSignUp ? 'new-password' : 'current-password'}
            />
          </ReturnKeyProvider>
          <Column>
            {children}
            <Button
              variant="text"
              label={t('accounts.privacy.title')}
              onPress={() => router.navigate('/privacy')}
            />
          </Column>
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { ...readableColumn, padding: spacing.lg, paddingTop: spacing.sm },
});
