import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Row, Text } from '@/components';
import { VERDICT_BY_REASON, type Assessment } from '@/domain/scanner/verdict';
import { radius, spacing, useTheme } from '@/theme';
import { describeReason, VERDICT_STYLES } from './verdictDisplay';

export function VerdictCard({ verdict, reasons }: Assessment): ReactElement {
  const { t } = useTranslation('scanner');
  const { tone, icon } = VERDICT_STYLES[verdict];
  const { tint } = useTheme().tones[tone];
  return (
    <Card testID="verdict">
      <Row gap="md" aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
        <Icon name={icon} size={44} color={tone} />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="subtitle" color={tone}>
            {t(`verdicts.${verdict}`)}
          </Text>
          <Text variant="caption">{t(`verdictSummaries.${verdict}`)}</Text>
        </Column>
      </Row>
      {reasons.map((reason) => {
        const style = VERDICT_STYLES[VERDICT_BY_REASON[reason.code]];
        return (
          <Row key={`${reason.code}:${reason.allergen}`} align="flex-start">
            <Icon name={style.icon} color={style.tone} />
            <Text isFlexible>{describeReason(t, reason)}</Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.md, borderRadius: radius.control } });
