import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, LinkButton, Notice, ProgressBar, Row, Sheet, Text } from '@/components';
import { READINESS_CUT_PERCENT } from '@/domain/adaptation/thresholds';
import { MIN_BASELINE_DAY_COUNT } from '@/domain/readiness/baseline';
import {
  LOW_READINESS_LIMIT,
  REDUCED_READINESS_LIMIT,
  type Readiness,
  type ReadinessFactor,
} from '@/domain/readiness/readiness';
import { openEvidence } from '@/features/evidence/openEvidence';
import { useFormat } from '@/i18n/useFormat';
import { chartColors } from '@/theme';
import { BAND_STYLES } from './healthStyles';
import { useHealthText } from './healthText';

function FactorRow({ factor }: { factor: ReadinessFactor }): ReactElement {
  const { t } = useTranslation('health');
  const format = useFormat();
  const { label, valueText, baselineText } = useHealthText().factor(factor);
  return (
    <Column gap="xs" accessible testID={`factor-${factor.input}`}>
      <Row align="flex-start">
        <Text variant="bodyStrong" isFlexible>
          {label} · {valueText}
        </Text>
        <Text variant="bodyStrong" color="recovery" isTabular>
          +{format.number(factor.contribution, 1)}
        </Text>
      </Row>
      <ProgressBar fraction={factor.points / 100} color={chartColors.peak} />
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="caption" color="secondary">
          {t('readiness.calculation', {
            points: format.number(factor.points),
            weight: format.number(factor.weight * 100),
          })}
        </Text>
        {baselineText && (
          <Text variant="caption" color="secondary">
            {baselineText}
          </Text>
        )}
      </Row>
    </Column>
  );
}

interface ReadinessSheetProps {
  readiness: Readiness;
  onRate: () => void;
  onClose: () => void;
}

export function ReadinessSheet({ readiness, onRate, onClose }: ReadinessSheetProps): ReactElement {
  const { t } = useTranslation('health');
  const { score, band, factors, missingInputs } = readiness;
  const limits = { lower: LOW_READINESS_LIMIT, upper: REDUCED_READINESS_LIMIT, cutPercent: READINESS_CUT_PERCENT };

  function leaveForEvidence(): void {
    onClose();
    openEvidence('readiness');
  }

  return (
    <Sheet title={t('readiness.title')} accessory={<Text variant="metric">{score}</Text>} onClose={onClose}>
      {band && (
        <Notice
          tone={BAND_STYLES[band].tone}
          icon="speedometer"
          title={t(`readiness.bands.${band}`)}
          message={t(`readiness.effects.${band}`, limits)}
        />
      )}
      {factors.map((factor) => (
        <FactorRow key={factor.input} factor={factor} />
      ))}
      {missingInputs.length > 0 && (
        <Notice
          tone="neutral"
          title={t('readiness.missingTitle')}
          message={[
            ...missingInputs.map(
              ({ input, reason }) =>
                `${t(`readiness.inputs.${input}`)}: ${t(`readiness.missing.${reason}`, { count: MIN_BASELINE_DAY_COUNT })}`,
            ),
            t('readiness.missingNote'),
          ].join('\n')}
        />
      )}
      <Column gap="xs" align="flex-start">
        <Text variant="caption" color="secondary">
          {t('readiness.evidenceNote')}
        </Text>
        <LinkButton label={t('readiness.evidenceLink')} icon="chevron-forward" onPress={leaveForEvidence} />
      </Column>
      <Button label={t('morningCheck.update')} variant="secondary" onPress={onRate} />
    </Sheet>
  );
}
