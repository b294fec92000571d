import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { lightTheme, useAppTheme } from '@/ui/theme.ts';

const MAX_SCENE_WIDTH = 600;
// One unit less than the scene's width, so that no seam shows between its copies.
const SCENE_STEP = 389;

const FAR_RIDGE = 'M0 60Q50 26 110 42T220 46T310 42T390 28V130H0Z';
const NEAR_RIDGE = 'M0 124Q100 110 200 116T390 112V131H0Z';
const FIR_TREE = 'M0-52L9-35H5L14-19H8L18-3H2V9H-2V-3H-18L-8-19H-14L-5-35H-9Z';
const HOUND_BODY =
  'M15 0C12 10 16 19 25 22C36 19 48 23 58 21C66 21 72 27 79 30C85 32 88 37 88 41L95 50C96 53 93 56 90 55C84 54 80 48 77 44C73 41 69 40 66 41L71 50L73 57C76 57 78 58 78 61H70L66 52L59 45L55 53L47 58C44 58 43 56 44 54L50 50L51 45C45 44 41 40 37 39C39 44 36 48 33 51L37 57C40 57 41 58 41 61H34L27 51L28 43L19 48L13 57C15 58 16 59 15 61H8L14 45C19 41 17 33 20 26C10 21 9 9 15 0Z';
const HOUND_SADDLE = 'M29 21C38 20 48 23 56 21.3C58 30 52 36 46 35C40 32 31 34 29 21Z';
const HOUND_EAR = 'M77 30C82 30 84 35 83 42C83 50 80 55 77 55C73 55 71 49 72 42C72 36 74 31 77 30Z';

const FIR_TRANSFORMS = [
  'translate(14 116) scale(1.3)',
  'translate(44 114) scale(0.85)',
  'translate(344 113) scale(0.9)',
  'translate(376 106) scale(1.35)',
];
const HOUND_TRANSFORMS = [
  'translate(68 79.5) scale(0.62)',
  'translate(142 72) scale(0.72)',
  'translate(228 67) scale(0.85)',
];

/** The scene in the middle, and mirrored copies of it that fill a window wider than it. */
function listSceneTransforms(windowWidth: number): string[] {
  const sideCount = Math.ceil((windowWidth / MAX_SCENE_WIDTH - 1) / 2);
  return Array.from({ length: 2 * sideCount + 1 }, (_item, index) => {
    const offset = index - sideCount;
    const mirror = offset % 2 === 0 ? '' : ' translate(390 0) scale(-1 1)';
    return `translate(${offset * SCENE_STEP} 0)${mirror}`;
  });
}

/** Three hounds on a scent, on a ridge at sunrise. */
export function PackDrawing(): ReactNode {
  const { colors } = useAppTheme();
  const coatColors = lightTheme.colors;
  const { width } = useWindowDimensions();
  const sceneTransforms = listSceneTransforms(width);
  return (
    <View aria-hidden style={[styles.drawing, { height: Math.min(width, MAX_SCENE_WIDTH) / 3 }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 130" preserveAspectRatio="xMidYMax meet">
        <Circle cx={300} cy={40} r={32} fill={colors.heroIndicator} />
        {sceneTransforms.map((sceneTransform) => (
          <G key={sceneTransform} transform={sceneTransform}>
            <Path d={FAR_RIDGE} fill={colors.heroContainer} />
            {FIR_TRANSFORMS.map((transform) => (
              <Path key={transform} d={FIR_TREE} transform={transform} fill={colors.hero} />
            ))}
          </G>
        ))}
        {HOUND_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform}>
            <Path d={HOUND_BODY} fill={coatColors.background} />
            <Path d={HOUND_SADDLE} fill={coatColors.onSurface} />
            <Path d={HOUND_EAR} fill={coatColors.gold} />
          </G>
        ))}
        {sceneTransforms.map((transform) => (
          <Path key={transform} d={NEAR_RIDGE} transform={transform} fill={colors.background} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the hairline that rounding leaves between the ridge and the page.
  drawing: { marginBottom: -1 },
});
