import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { EXERCISE_MEDIA } from '@/catalog/exerciseMedia.gen';
import { Icon, Text, Touchable } from '@/components';
import type { Exercise } from '@/domain/exercise';
import { createStyles, lightTheme, radius, spacing } from '@/theme';

const MAX_SECONDARY_MUSCLE_COUNT = 2;

/** An exercise's looping demonstration with its muscles. A tap pauses it, and it starts paused under reduced motion. */
export function ExerciseClip({ exercise, height }: { exercise: Exercise; height: number }): ReactElement {
  const { t } = useTranslation(['library', 'training']);
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const player = useVideoPlayer(EXERCISE_MEDIA[exercise.id]?.clip ?? null, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    // Leaves the user's music playing.
    newPlayer.audioMixingMode = 'mixWithOthers';
  });

  useEffect(() => {
    if (isPaused || !isFocused) return player.pause();
    player.play();
    // The system pauses a video in the background and does not resume it.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && player.play());
    return () => subscription.remove();
  }, [player, isPaused, isFocused]);

  // The clip is rendered on white, so its labels keep the light colors in dark mode.
  const { health, neutral } = lightTheme.tones;
  const muscles = [exercise.primaryMuscle, ...exercise.secondaryMuscles.slice(0, MAX_SECONDARY_MUSCLE_COUNT)];
  return (
    <Touchable
      aria-label={t(isPaused ? 'playClip' : 'pauseClip')}
      onPress={() => setIsPaused(!isPaused)}
      style={styles.frame}
    >
      <View style={styles.videoFrame}>
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          // Android's default surface ignores rounded corners and screen transitions.
          surfaceType="textureView"
          style={{ width: height, height }}
        />
      </View>
      <View style={styles.muscles}>
        {muscles.map((muscle, index) => {
          const { text, tint } = index === 0 ? health : neutral;
          return (
            <Text key={muscle} variant="captionStrong" style={[styles.muscle, { color: text, backgroundColor: tint }]}>
              {t(`training:muscle.${muscle}`)}
            </Text>
          );
        })}
      </View>
      {isPaused && (
        <View style={styles.playIcon}>
          <Icon name="play-circle" size={32} tintColor={neutral.text} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { borderRadius: radius.control, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  videoFrame: { alignItems: 'center', pointerEvents: 'none' },
  muscles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, padding: spacing.sm, paddingTop: 0 },
  muscle: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.tile, overflow: 'hidden' },
  playIcon: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
