import { mdiDogSide } from '@mdi/js';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing, useAppTheme } from '@/ui/theme.ts';

const FAR_RIDGE = 'M0 70Q50 34 110 52T220 56T310 50T390 34V130H0Z';
const NEAR_RIDGE = 'M0 122Q110 98 220 110T390 104V131H0Z';
const FIR_TREE = 'M0-52L9-35H5L14-19H8L18-3H2V6H-2V-3H-18L-8-19H-14L-5-35H-9Z';
const FIR_TRANSFORMS = [
  'translate(18 116) scale(1.15)',
  'translate(48 111) scale(0.8)',
  'translate(338 112) scale(0.85)',
  'translate(371 107) scale(1.25)',
];
const HOUND_TRANSFORMS = [
  'translate(78 73) rotate(-4) scale(1.7)',
  'translate(128 67) scale(1.9)',
  'translate(188 60) rotate(4) scale(2.25)',
];

/** The app's name over a drawing of a pack on a ridge at sunrise. */
export function WelcomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  return (
    <View style={{ backgroundColor: colors.hero }}>
      {isFocused && <StatusBar style="light" />}
      <Column gap="xs" style={styles.titles}>
        <Text variant="display" color="onHero" role="heading" style={styles.appName}>
          {t('accounts.appName')}
        </Text>
        <Text color="onHeroVariant">{t('accounts.tagline')}</Text>
      </Column>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 390 130" preserveAspectRatio="xMidYMax slice">
          <Circle cx={282} cy={44} r={34} fill={colors.heroIndicator} />
          <Path d={FAR_RIDGE} fill={colors.heroContainer} />
          {FIR_TRANSFORMS.map((transform) => (
            <Path key={transform} d={FIR_TREE} transform={transform} fill={colors.hero} />
          ))}
          {HOUND_TRANSFORMS.map((transform) => (
            <Path key={transform} d={mdiDogSide} transform={transform} fill={colors.background} />
          ))}
          <Path d={NEAR_RIDGE} fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl },
  appName: { fontSize: 34, lineHeight: 42 },
  // The overlap hides the hairline that rounding leaves between the ridge and the page.
  drawing: { width: '100%', aspectRatio: 3, marginBottom: -1 },
});
