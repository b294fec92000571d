import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { radius, tones, useAppTheme, type Tone } from './theme.ts';

interface Props {
  icon: string;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 44 }: Props): ReactNode {
  const { colors } = useAppTheme();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon path={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
