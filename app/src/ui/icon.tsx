import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme, type ColorName } from './theme.ts';

interface Props {
  /** An SVG path imported from `@mdi/js`. */
  path: string;
  size?: number;
  color?: ColorName;
  /** Only for an icon that says something no nearby text says. */
  label?: string;
}

export function Icon({ path, size = 24, color = 'onSurface', label }: Props): ReactNode {
  const { colors } = useAppTheme();
  const isDecorative = label === undefined;
  return (
    <View role="img" aria-label={label} aria-hidden={isDecorative} accessible={!isDecorative}>
      <IconShape path={path} size={size} fill={colors[color]} />
    </View>
  );
}

export function IconShape(props: { path?: string; size: number; fill?: string }): ReactNode {
  return (
    <Svg width={props.size} height={props.size} viewBox="0 0 24 24">
      <Path d={props.path} fill={props.fill} />
    </Svg>
  );
}
