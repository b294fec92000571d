import { LANGUAGE_NAMES, LANGUAGES } from '@kennel/domain/language';
import { mdiTranslate } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppServices } from '@/lib/app-services.ts';
import type { LanguagePreference } from '@/lib/language-preference.ts';
import { ChipGroup, type Option } from '@/ui/chip-group.tsx';
import { SettingsRow } from '@/ui/settings-row.tsx';
import { spacing } from '@/ui/theme.ts';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { preference, setPreference } = useStore(useAppServices().languageStore);
  const options: Option<LanguagePreference>[] = [
    { value: 'device', label: t('accounts.settings.deviceLanguage') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  return (
    <>
      <SettingsRow icon={mdiTranslate} title={t('accounts.settings.language')} />
      <View style={styles.chips}>
        <ChipGroup
          label={t('accounts.settings.language')}
          options={options}
          value={preference}
          onChange={(value) => void setPreference(value)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
