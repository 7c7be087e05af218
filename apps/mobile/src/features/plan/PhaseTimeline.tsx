import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, Row, Text, Touchable } from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { useTrainingText } from '@/features/training/trainingText';
import { chartColors, createStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

import { openWeekLog } from './navigation';

/** The phases in order, each with its purpose and its weeks. A week opens its adjustment log. */
export function PhaseTimeline({ plan }: { plan: PlanView }): ReactElement {
  const { t } = useTranslation(['plan', 'training']);
  const text = useTrainingText();
  const styles = useStyles();
  return (
    <Card>
      {plan.baseline.phases.map(({ name, startWeek, endWeek }) => (
        <Row key={name} testID={`phase-${name}`} gap="md" align="stretch">
          <View style={[styles.rail, { backgroundColor: chartColors[name] }]} />
          <Column gap="sm" isFlexible>
            <Column gap="none">
              <Row justify="space-between" isWrapping>
                <Text variant="bodyStrong">{t(`training:phase.${name}`)}</Text>
                <Text variant="label" color="secondary">
                  {startWeek === endWeek ? text.week(startWeek) : t('phases.weeks', { startWeek, endWeek })}
                </Text>
              </Row>
              <Text variant="caption" color="secondary">
                {t(`phases.${name}`)}
              </Text>
            </Column>
            <Row gap="xs" isWrapping>
              {plan.weeks
                .filter(({ phase }) => phase === name)
                .map(({ week, reduction }) => (
                  <Touchable
                    key={week}
                    aria-label={t('phases.openLog', { week: text.week(week) })}
                    onPress={() => openWeekLog(week)}
                    style={[
                      styles.week,
                      reduction && styles.reducedWeek,
                      week === plan.currentWeek?.week && styles.currentWeek,
                    ]}
                  >
                    <Text variant="label" color={reduction ? 'effort' : 'primary'} isTabular>
                      {week === 0 ? text.week(week) : week}
                    </Text>
                  </Touchable>
                ))}
            </Row>
          </Column>
        </Row>
      ))}
      <Text variant="caption" color="secondary">
        {t('phases.hint')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  rail: { width: 4, borderRadius: radius.pill },
  week: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reducedWeek: { backgroundColor: tones.effort.tint, borderColor: chartColors.adjusted, borderStyle: 'dashed' },
  currentWeek: { borderColor: colors.text },
}));
