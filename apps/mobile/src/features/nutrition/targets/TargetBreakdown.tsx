import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EvidenceTopic, Macros } from '@/api/schema.gen';
import { Card, Column, ListCard, ListRow, Notice, Row, SectionHeader, Text } from '@/components';
import { sumBy } from '@/domain/collections';
import { KCAL_PER_GRAM } from '@/domain/nutrition/macros';
import { FAT_G_PER_KG, type TargetCalculation } from '@/domain/nutrition/targets';
import { CENTIMETERS_PER_INCH } from '@/domain/units';
import { useFormat } from '@/i18n/useFormat';
import { radius } from '@/theme';
import { NUTRIENT_COLORS, NUTRIENT_KEYS } from '../appearance';
import { useFoodText } from '../foodText';

function TargetSummary({ macros }: { macros: Macros }): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const getKcal = (macro: (typeof NUTRIENT_KEYS)[number]): number => macros[macro] * KCAL_PER_GRAM[macro];
  const totalKcal = sumBy(NUTRIENT_KEYS, getKcal);
  return (
    <Card>
      <Row align="baseline" isWrapping>
        <Text variant="title" testID="target-kcal">
          {format.number(macros.kcal)}
        </Text>
        <Text color="secondary">{t('targets.perDay')}</Text>
      </Row>
      <Row gap="xs" aria-hidden>
        {NUTRIENT_KEYS.map((macro) => (
          <View
            key={macro}
            style={[styles.segment, { flex: getKcal(macro), backgroundColor: NUTRIENT_COLORS[macro] }]}
          />
        ))}
      </Row>
      <Row justify="space-between" isWrapping>
        {NUTRIENT_KEYS.map((macro) => (
          <Column key={macro} gap="none" accessible>
            <Row gap="xs">
              <View style={[styles.dot, { backgroundColor: NUTRIENT_COLORS[macro] }]} />
              <Text variant="caption" color="secondary">
                {t(`macros.${macro}`)}
              </Text>
            </Row>
            <Text variant="bodyStrong">
              {t('targets.share', { percent: Math.round((100 * getKcal(macro)) / totalKcal) })}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function EvidenceHeader({ title, topic }: { title: string; topic: EvidenceTopic }): ReactElement {
  const { t } = useTranslation('nutrition');
  const onPress = (): void => router.navigate({ pathname: '/evidence', params: { topic } });
  return <SectionHeader title={title} link={{ label: t('targets.evidence'), onPress }} />;
}

function FigureRow({ title, subtitle, figure }: { title: string; subtitle: string; figure: string }): ReactElement {
  const trailing = (
    <Text variant="bodyStrong" isTabular>
      {figure}
    </Text>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={trailing} />;
}

/** The targets, each step of their calculation, and the limits that applied. */
export function TargetBreakdown({ calculation }: { calculation: TargetCalculation }): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const foodText = useFoodText();
  const { input, bmrKcal, activityFactor, maintenanceKcal, goalOffset, limits, macros } = calculation;
  const formatKcal = (kcal: number): string => foodText.macroValue('kcal', kcal);
  const formatPerKilogram = (grams: number): string =>
    t('targets.perKilogram', { amount: format.quantity(grams, 'g', 1) });
  const height =
    format.units === 'metric'
      ? format.quantity(input.heightCm, 'cm')
      : format.quantity(input.heightCm / CENTIMETERS_PER_INCH, 'in');
  const weight = format.weight({ value: input.weightKg, unit: 'kg' }, 1);
  const offsetKind = goalOffset < 0 ? 'deficit' : 'surplus';
  return (
    <>
      <TargetSummary macros={macros} />
      {limits.length > 0 && (
        <Notice
          icon="shield-checkmark"
          title={t('targets.limitTitle')}
          message={limits.map((limit) => t(`targets.limits.${limit}`, { kcal: formatKcal(macros.kcal) })).join(' ')}
        />
      )}
      <EvidenceHeader title={t('macros.kcal')} topic="energy" />
      <ListCard>
        <FigureRow
          title={t('targets.bmr')}
          subtitle={t('targets.bmrDetail', { weight, height, age: input.age })}
          figure={formatKcal(bmrKcal)}
        />
        <FigureRow
          title={t('targets.activity')}
          subtitle={t('targets.activityDetail', {
            factor: format.number(activityFactor, 1),
            count: input.trainingDayCount,
          })}
          figure={formatKcal(maintenanceKcal)}
        />
        <FigureRow
          title={t('targets.goal')}
          subtitle={t(`targets.offset.${goalOffset === 0 ? 'none' : offsetKind}`, {
            percent: format.number(Math.abs(goalOffset) * 100),
          })}
          figure={formatKcal(maintenanceKcal * (1 + goalOffset))}
        />
      </ListCard>
      <EvidenceHeader title={t('targets.split')} topic="protein" />
      <ListCard>
        <FigureRow
          title={t('macros.proteinG')}
          subtitle={formatPerKilogram(macros.proteinG / input.weightKg)}
          figure={foodText.grams(macros.proteinG)}
        />
        <FigureRow
          title={t('macros.fatG')}
          subtitle={formatPerKilogram(FAT_G_PER_KG)}
          figure={foodText.grams(macros.fatG)}
        />
        <FigureRow
          title={t('macros.carbsG')}
          subtitle={t('targets.carbsDetail')}
          figure={foodText.grams(macros.carbsG)}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  segment: { height: 12, borderRadius: radius.pill },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
