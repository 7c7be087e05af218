import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';
import { Icon } from '@/components';
import { createStyles, radius } from '@/theme';

/** The circle of a habit's checkbox. It animates when checked, but not when it first appears. */
export function CompletionMark({ isCompleted }: { isCompleted: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <LayoutAnimationConfig skipEntering>
      <View style={styles.outline}>
        {isCompleted && (
          <Animated.View entering={ZoomIn.duration(180)} style={styles.fill}>
            <Icon name="checkmark" size={19} color="onPrimary" />
          </Animated.View>
        )}
      </View>
    </LayoutAnimationConfig>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  outline: { width: 30, height: 30, borderRadius: radius.pill, borderWidth: 2, borderColor: tones.neutral.solid },
  fill: {
    position: 'absolute',
    inset: -2,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.success,
  },
}));
