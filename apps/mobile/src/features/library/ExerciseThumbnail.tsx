import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EXERCISE_MEDIA } from '@/catalog/exerciseMedia.gen';
import { createStyles } from '@/theme';

export function ExerciseThumbnail({ exerciseId, size = 48 }: { exerciseId: string; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Image source={EXERCISE_MEDIA[exerciseId]?.thumbnail} recyclingKey={exerciseId} alt="" style={styles.image} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.mediaBackground },
  image: { flex: 1 },
}));
