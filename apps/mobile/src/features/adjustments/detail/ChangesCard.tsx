import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Adjustment, VolumeComparison } from '@/api/schema.gen';
import { Column, DetailCard, LinkButton, ProgressBar, Row, Text } from '@/components';
import type { PlanSession } from '@/domain/adaptation/planView';
import { useFormat } from '@/i18n/useFormat';
import { chartColors, spacing, useIsNarrowScreen } from '@/theme';
import { listLoadLines, listSessionChanges, type ChangeLine, type SessionChanges } from '../wording/changeList';
import { compareVolumes, type Comparison } from '../wording/changes';
import { createWordingContext } from '../wording/context';

/** A swap for the rest of the plan can change a hundred sessions. */
const COLLAPSED_SESSION_COUNT = 7;

function ComparisonText({ before, after, isSmall }: Comparison & { isSmall?: boolean }): ReactElement {
  return (
    <Text variant={isSmall ? 'caption' : 'body'} color="secondary" isTabular style={styles.shrinking}>
      {before === after ? null : `${before} → `}
      <Text variant={isSmall ? 'label' : 'bodyStrong'}>{after}</Text>
    </Text>
  );
}

function SessionLine({ line: { label, before, after } }: { line: ChangeLine }): ReactElement {
  return (
    <Row justify="space-between" isWrapping style={styles.line}>
      {label ? (
        <Text variant="caption" style={styles.shrinking}>
          {label}
        </Text>
      ) : null}
      <ComparisonText before={before} after={after} isSmall />
    </Row>
  );
}

function LoadLine({ line: { label, note, before, after } }: { line: ChangeLine }): ReactElement {
  return (
    <Column gap="none">
      <Text variant="label">{label}</Text>
      <ComparisonText before={before} after={after} />
      <Text variant="caption" color="secondary">
        {note}
      </Text>
    </Column>
  );
}

function SessionView({ session, isExpanded }: { session: SessionChanges; isExpanded: boolean }): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const lines = isExpanded ? [...session.lines, ...session.setCountLines] : session.lines;
  return (
    <Column gap="xs">
      <Row justify="space-between" align="flex-start">
        <Text variant={isNarrow ? 'caption' : 'body'} isFlexible>
          {session.label}
        </Text>
        {session.setCount && <ComparisonText {...session.setCount} isSmall={isNarrow} />}
      </Row>
      {lines.length > 0 && (
        <Column gap="xs" style={styles.nested}>
          {lines.map((line, index) => (
            <SessionLine key={index} line={line} />
          ))}
        </Column>
      )}
    </Column>
  );
}

function getKeptFraction({ setCountBefore, setCountAfter, minutesBefore, minutesAfter }: VolumeComparison): number {
  return setCountAfter < setCountBefore ? setCountAfter / setCountBefore : minutesAfter / minutesBefore;
}

interface ChangesCardProps {
  adjustment: Adjustment;
  sessions: readonly PlanSession[];
}

/** Shows before and after per session and exercise. It renders nothing for an entry without such changes. */
export function ChangesCard({ adjustment, sessions }: ChangesCardProps): ReactElement | null {
  const { t } = useTranslation('adjustments');
  const context = createWordingContext(useFormat());
  const [isExpanded, setIsExpanded] = useState(false);
  const sessionChanges = listSessionChanges(adjustment, sessions, context);
  const loadLines = listLoadLines(adjustment, context);
  if (sessionChanges.length === 0 && loadLines.length === 0) return null;

  const { parameters } = adjustment.explanation;
  const volume = 'volume' in parameters ? parameters.volume : null;
  const totals = volume ? compareVolumes(volume, context) : [];
  const hasSetCounts = sessionChanges.some(({ setCountLines }) => setCountLines.length > 0);
  const expandLabel = hasSetCounts ? t('detail.showExercises') : t('detail.showSessions');
  return (
    <DetailCard
      title={t(adjustment.explanation.code === 'reversed' ? 'detail.keptChanges' : 'detail.changes')}
      testID="adjustment-changes"
      accessory={
        <Column gap="none">
          {totals.map((total) => (
            <ComparisonText key={total.after} {...total} />
          ))}
        </Column>
      }
    >
      {volume && totals.length > 0 && <ProgressBar fraction={getKeptFraction(volume)} color={chartColors.adjusted} />}
      {sessionChanges.slice(0, isExpanded ? undefined : COLLAPSED_SESSION_COUNT).map((session) => (
        <SessionView key={session.sessionId} session={session} isExpanded={isExpanded} />
      ))}
      {(hasSetCounts || sessionChanges.length > COLLAPSED_SESSION_COUNT) && (
        <LinkButton
          label={isExpanded ? t('detail.showLess') : expandLabel}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {loadLines.map((line, index) => (
        <LoadLine key={index} line={line} />
      ))}
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  shrinking: { flexShrink: 1 },
  nested: { paddingLeft: spacing.md },
});
