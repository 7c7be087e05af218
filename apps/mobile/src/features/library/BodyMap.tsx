import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Muscle } from '@/domain/exercise';
import { useTheme } from '@/theme';
import { BODY_MAP_PATHS, BODY_MAP_VIEW_BOX } from './bodyMapPaths.gen';

interface BodyMapProps {
  primaryMuscle: Muscle;
  secondaryMuscles: readonly Muscle[];
  height?: number;
}

const SECONDARY_OPACITY = 0.45;

/** Front and back figures. Screen readers skip them, so the screen must also name the muscles in text. */
export function BodyMap({ primaryMuscle, secondaryMuscles, height = 260 }: BodyMapProps): ReactElement {
  const { colors, tones } = useTheme();
  const workedMuscles = new Set<string>([primaryMuscle, ...secondaryMuscles]);
  return (
    <View aria-hidden style={styles.row}>
      {Object.entries(BODY_MAP_PATHS).map(([side, { silhouette, muscles }]) => (
        <Svg key={side} width="50%" height={height} viewBox={BODY_MAP_VIEW_BOX}>
          <Path d={silhouette} fill={colors.fill} />
          {Object.entries(muscles).map(([muscle, path]) => (
            <Path
              key={muscle}
              d={path}
              fill={workedMuscles.has(muscle) ? tones.health.solid : tones.neutral.solid}
              fillOpacity={muscle === primaryMuscle ? 1 : SECONDARY_OPACITY}
            />
          ))}
        </Svg>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignSelf: 'stretch' } });
