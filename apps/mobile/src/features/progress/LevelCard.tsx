import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Pill, ProgressRing, Row, Text } from '@/components';
import { XP_PER_CHECK_IN, XP_PER_LEVEL, XP_PER_SESSION, type LevelProgress } from '@/domain/progress/level';
import { useFormat } from '@/i18n/useFormat';
import { chartColors } from '@/theme';

export const LEVEL_GRADIENT = [chartColors.peak, chartColors.build] as const;

export function LevelCard({ progress: { level, levelXp, totalXp } }: { progress: LevelProgress }): ReactElement {
  const { t } = useTranslation('progress');
  const format = useFormat();
  return (
    <Card testID="level">
      <Row gap="lg">
        <ProgressRing fraction={levelXp / XP_PER_LEVEL} gradient={LEVEL_GRADIENT} size={104} strokeWidth={10}>
          <Column gap="none" align="center" accessible aria-label={t('level.title', { level })}>
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.1}>
              {t('level.label')}
            </Text>
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {level}
            </Text>
          </Column>
        </ProgressRing>
        <Column gap="sm" isFlexible>
          <Column gap="none">
            <Text variant="metric">{t('level.total', { xp: format.number(totalXp) })}</Text>
            <Text variant="caption" color="secondary">
              {t('level.remaining', { xp: XP_PER_LEVEL - levelXp, level: level + 1 })}
            </Text>
          </Column>
          <Row gap="xs" isWrapping>
            <Pill tone="recovery" label={t('level.session', { xp: XP_PER_SESSION })} />
            <Pill tone="recovery" label={t('level.checkIn', { xp: XP_PER_CHECK_IN })} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
