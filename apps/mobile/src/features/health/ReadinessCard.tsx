import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Icon, Meter, ProgressRing, Row, Text, Touchable } from '@/components';
import type { Readiness } from '@/domain/readiness/readiness';
import { chartColors, spacing, useIsNarrowScreen } from '@/theme';
import { MorningCheckSheet } from './MorningCheckSheet';
import { BAND_STYLES } from './healthStyles';
import { useHealthText } from './healthText';
import { ReadinessSheet } from './ReadinessSheet';

const NARROW_RING = { size: 108, strokeWidth: 9 };

export function ReadinessCard({ readiness }: { readiness: Readiness }): ReactElement {
  const { t } = useTranslation('health');
  const text = useHealthText();
  const isNarrow = useIsNarrowScreen();
  const [openSheet, setOpenSheet] = useState<'details' | 'morningCheck' | null>(null);
  const { score, band, factors, missingInputs } = readiness;
  const closeSheet = (): void => setOpenSheet(null);
  const openMorningCheck = (): void => setOpenSheet('morningCheck');

  return (
    <Card testID="readiness">
      {score === null || band === null ? (
        <Row gap="lg">
          <ProgressRing fraction={0} gradient={BAND_STYLES.ready.gradient} size={72} strokeWidth={8}>
            <Icon name="sunny" size={28} color="recovery" />
          </ProgressRing>
          <Column gap="xs" isFlexible>
            <Text variant="bodyStrong">{t('readiness.empty.title')}</Text>
            <Text variant="caption" color="secondary">
              {t('readiness.empty.message')}
            </Text>
          </Column>
        </Row>
      ) : (
        <Touchable
          aria-label={t('readiness.label', { score, band: t(`readiness.bands.${band}`) })}
          onPress={() => setOpenSheet('details')}
          style={styles.summary}
        >
          <ProgressRing fraction={score / 100} gradient={BAND_STYLES[band].gradient} {...(isNarrow && NARROW_RING)}>
            <Text variant="metric" maxFontSizeMultiplier={1.2} testID="readiness-score" style={styles.score}>
              {score}
            </Text>
            <Text
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={1.1}
              style={isNarrow && styles.narrowLabel}
            >
              {t('readiness.title')}
            </Text>
          </ProgressRing>
          <Column gap="sm" isFlexible>
            {factors.map((factor) => (
              <Meter
                key={factor.input}
                label={t(`readiness.inputs.${factor.input}`)}
                valueText={text.factor(factor).valueText}
                fraction={factor.points / 100}
                color={chartColors.peak}
              />
            ))}
            {factors.every(({ origin }) => origin === 'rating') && (
              <Text variant="caption" color="secondary">
                {t('readiness.ratingsOnly')}
              </Text>
            )}
          </Column>
        </Touchable>
      )}
      {missingInputs.some(({ input }) => input === 'energy') && (
        <Button label={t('morningCheck.open')} variant="secondary" isCompact onPress={openMorningCheck} />
      )}
      {openSheet === 'details' && (
        <ReadinessSheet readiness={readiness} onRate={openMorningCheck} onClose={closeSheet} />
      )}
      {openSheet === 'morningCheck' && <MorningCheckSheet onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  narrowLabel: { fontSize: 11, lineHeight: 14 },
  score: { fontSize: 38, lineHeight: 42, letterSpacing: -1 },
});
