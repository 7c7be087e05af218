import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, ZoomIn } from 'react-native-reanimated';
import { Card, Column, IconButton, ProgressRing, Row, Text } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { chartColors } from '@/theme';
import { dismissCelebration, loadCelebration } from './achievements';
import { BadgeArtwork } from './BadgeArtwork';
import { LEVEL_GRADIENT } from './LevelCard';

const ARTWORK_SIZE = 64;
const CONFETTI_COLORS = Object.values(chartColors);

/** Pieces that fly out from the center of the parent once, and fade. */
function Confetti(): ReactElement[] | null {
  if (useReducedMotion()) return null;
  return [...CONFETTI_COLORS, ...CONFETTI_COLORS].map((backgroundColor, index, pieces) => {
    const rotate = `${(360 * index) / pieces.length}deg`;
    const distance = index % 2 === 0 ? 62 : 46;
    return (
      <Animated.View
        key={index}
        style={[
          styles.confetti,
          {
            backgroundColor,
            animationName: {
              from: { opacity: 1, transform: [{ rotate }, { translateY: 0 }] },
              '70%': { opacity: 1, transform: [{ rotate }, { translateY: distance * 0.9 }] },
              to: { opacity: 0, transform: [{ rotate }, { translateY: distance }] },
            },
            animationDuration: 1200,
            animationTimingFunction: 'ease-out',
          },
        ]}
      />
    );
  });
}

/** Congratulates on a new level or badges until dismissed. It is a card, so that it never interrupts a session. */
export function CelebrationCard(): ReactElement | null {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const { data: celebration } = useLocalQuery(['celebration'], loadCelebration);
  const dismiss = useCommand(dismissCelebration);
  if (!celebration) return null;

  const { level, badgeCodes } = celebration;
  const [latestCode] = badgeCodes;
  const badgesTitle = t('celebration.badges', { count: badgeCodes.length });
  const badgeNames = format.list(badgeCodes.map((code) => t(`badges.items.${code}.name`)));
  const levelMessage = latestCode ? `${badgesTitle}: ${badgeNames}` : t('celebration.levelMessage');
  return (
    <Card testID="celebration">
      <Row gap="md" aria-live="polite">
        <View style={styles.artwork}>
          <Confetti />
          <Animated.View entering={ZoomIn.duration(350)}>
            {level === null && latestCode ? (
              <BadgeArtwork code={latestCode} size={ARTWORK_SIZE} />
            ) : (
              <ProgressRing fraction={1} gradient={LEVEL_GRADIENT} size={ARTWORK_SIZE} strokeWidth={7}>
                <Text variant="heading" maxFontSizeMultiplier={1.2}>
                  {level}
                </Text>
              </ProgressRing>
            )}
          </Animated.View>
        </View>
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{level === null ? badgesTitle : t('celebration.level', { level })}</Text>
          <Text variant="caption" color="secondary" numberOfLines={3}>
            {level === null ? badgeNames : levelMessage}
          </Text>
        </Column>
        <IconButton icon="close" variant="secondary" label={t('celebration.dismiss')} onPress={() => dismiss.run()} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center' },
  confetti: { position: 'absolute', width: 5, height: 10, borderRadius: 2, opacity: 0 },
});
