import { Bitter_600SemiBold } from '@expo-google-fonts/bitter/600SemiBold';
import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { i18n } from '@/i18n/i18n.ts';
import { OverlayBackground } from './overlay-background.tsx';
import { renderPaperIcon } from './paper-icon.tsx';
import { darkTheme, lightTheme, TITLE_FONT, type AppTheme } from './theme.ts';
import { ConfirmProvider } from './use-confirm.tsx';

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

/** Mount it inside the data providers: sheets render here, and see only the contexts above. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isFontLoaded, fontError] = useFonts({ [TITLE_FONT]: Bitter_600SemiBold });
  if (!isFontLoaded && !fontError) return null;

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme} settings={paperSettings}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="auto" />
          <ConfirmProvider>
            <OverlayBackground>{children}</OverlayBackground>
          </ConfirmProvider>
        </ThemeProvider>
      </PaperProvider>
    </I18nextProvider>
  );
}
