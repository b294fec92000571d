import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

export const Icon = memo(function Icon({
  path,
  size = 24,
  color = 'onSurface',
  label,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const shape = <IconShape path={path} size={size} fill={colors[color]} />;
  if (label === undefined) return shape;
  return (
    <View role="img" aria-label={label} accessible>
      {shape}
    </View>
  );
});

export function IconShape(props: { path?: string; size: number; fill?: string }): ReactNode {
  return (
    <Svg
      aria-hidden
      style={styles.shape}
      width={props.size}
      height={props.size}
      viewBox="0 0 24 24"
    >
      <Path d={props.path} fill={props.fill} />
    </Svg>
  );
}

// The defaults of a `View`, which a browser's `svg` element does not have.
const styles = StyleSheet.create({ shape: { position: 'relative', flexShrink: 0 } });
