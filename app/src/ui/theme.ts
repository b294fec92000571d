// Paper's Babel plugin has no mapping for `MD3DarkTheme`: importing it bundles every component.
import { DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 12, lg: 16, xl: 24, full: 999 } as const;
export const TOUCH_TARGET = 48;
export const TITLE_FONT = 'Bitter_600SemiBold';

/** Centres content at a readable width on tablets and desktops. */
export const readableColumn = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

const lightPalette = {
  background: '#F7F4EC',
  surface: '#FFFFFF',
  surfaceVariant: '#EEEADD',
  onSurface: '#1B1F1A',
  onSurfaceVariant: '#555A50',
  surfaceDisabled: 'rgba(27, 31, 26, 0.12)',
  onSurfaceDisabled: 'rgba(27, 31, 26, 0.38)',
  outline: '#8C8877',
  outlineSoft: '#B8B29F',
  outlineVariant: '#E2DDCD',
  primary: '#1F4D36',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DBE9DE',
  onPrimaryContainer: '#1F4D36',
  action: '#B8430B',
  onAction: '#FFFFFF',
  accent: '#B8430B',
  gold: '#C79100',
  goldContainer: '#FBEFC9',
  onGoldContainer: '#735200',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE3E0',
  onErrorContainer: '#B3261E',
  infoContainer: '#DFEAF0',
  onInfoContainer: '#2D5066',
  rose: '#B4476B',
  roseContainer: '#E2B1C1',
  hero: '#1F4D36',
  onHero: '#FFFFFF',
  onHeroVariant: '#D3E2D8',
  heroContainer: '#456B57',
  heroIndicator: '#F2B93B',
  backdrop: 'rgba(16, 20, 15, 0.5)',
  photoBackground: '#000000',
  photoScrim: 'rgba(0, 0, 0, 0.65)',
};

type Palette = typeof lightPalette;

const darkPalette: Palette = {
  background: '#121611',
  surface: '#1D231C',
  surfaceVariant: '#2A3128',
  onSurface: '#ECEBE2',
  onSurfaceVariant: '#B4B9AC',
  surfaceDisabled: 'rgba(236, 235, 226, 0.12)',
  onSurfaceDisabled: 'rgba(236, 235, 226, 0.38)',
  outline: '#767E70',
  outlineSoft: '#535C4E',
  outlineVariant: '#333B31',
  primary: '#9CD3B0',
  onPrimary: '#0C2918',
  primaryContainer: '#254232',
  onPrimaryContainer: '#BFE6CC',
  action: '#C24A10',
  onAction: '#FFFFFF',
  accent: '#FF9F6B',
  gold: '#E5B63E',
  goldContainer: '#3E3210',
  onGoldContainer: '#F5D782',
  error: '#FFB0A8',
  onError: '#5C0F0A',
  errorContainer: '#4A1F1B',
  onErrorContainer: '#FFC4BE',
  infoContainer: '#203642',
  onInfoContainer: '#B5D6E8',
  rose: '#E88AA9',
  roseContainer: '#7A4658',
  hero: '#193A2A',
  onHero: '#FFFFFF',
  onHeroVariant: '#C5D8CB',
  heroContainer: '#365846',
  heroIndicator: '#F2B93B',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  photoBackground: '#000000',
  photoScrim: 'rgba(0, 0, 0, 0.65)',
};

/** Each keeps a contrast of 4.5 with a white initial, in both themes. */
export const AVATAR_COLORS = ['#2B6146', '#35586C', '#7A4A21', '#6B3F55', '#59602A', '#8A4430'];

export type ColorName = keyof Palette;
export type AppTheme = MD3Theme & { colors: Palette };

/** Background and foreground pairs of badges, banners, icon discs and tinted cards. */
export const tones = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  gold: { background: 'goldContainer', foreground: 'onGoldContainer' },
  danger: { background: 'errorContainer', foreground: 'onErrorContainer' },
  info: { background: 'infoContainer', foreground: 'onInfoContainer' },
  hero: { background: 'heroContainer', foreground: 'onHero' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;

function createTheme(palette: Palette, { dark }: { dark: boolean }): AppTheme {
  const { surface } = palette;
  return {
    ...DefaultTheme,
    dark,
    // The calendar sets its days in `bodySmall`, which is too small at Paper's 12.
    fonts: { ...DefaultTheme.fonts, bodySmall: DefaultTheme.fonts.bodyLarge },
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      onBackground: palette.onSurface,
      secondary: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      // Paper's own elevation colours are tinted purple.
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(lightPalette, { dark: false });
export const darkTheme = createTheme(darkPalette, { dark: true });

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
