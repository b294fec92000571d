import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { titleFont } from '@/device/title-font';
import { i18n } from '@/i18n/i18n.ts';
import { Column } from './layout.tsx';
import { renderPaperIcon } from './paper-icon.tsx';
import { darkTheme, lightTheme, TITLE_FONT, type AppTheme } from './theme.ts';

const paperSettings = { icon: renderPaperIcon };

function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.action,
    },
  };
}

export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isFontLoaded, fontError] = useFonts({ [TITLE_FONT]: titleFont });
  if (!isFontLoaded && !fontError) return null;

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme} settings={paperSettings}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="auto" />
          <Column fill role="main">
            {children}
          </Column>
        </ThemeProvider>
      </PaperProvider>
    </I18nextProvider>
  );
}
