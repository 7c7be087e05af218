import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, Pill, ProgressBar, Row, SectionHeader, Sheet, Text, Touchable } from '@/components';
import { toCalendarDate } from '@/domain/calendar';
import type { BadgeMeasure } from '@/domain/progress/badges';
import type { Formatter } from '@/i18n/formatter';
import { useFormat } from '@/i18n/useFormat';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useServices } from '@/services/services';
import { chartColors, spacing, useIsNarrowScreen } from '@/theme';
import { awardDueBadges, isDue, type BadgeProgress } from './achievements';
import { BadgeArtwork } from './BadgeArtwork';

const COLLAPSED_BADGE_COUNT = 6;

function formatMeasure(format: Formatter, measure: BadgeMeasure, value: number): string {
  if (measure === 'liftedKilograms') return format.weight({ value, unit: 'kg' }, 0);
  return measure === 'runMeters' ? format.distance(value) : format.number(value);
}

function getFraction({ value, definition }: BadgeProgress): number {
  return value / definition.threshold;
}

/** Orders the earned badges first, and then the locked ones that are nearest. */
function sortBadges(badges: readonly BadgeProgress[]): BadgeProgress[] {
  return [...badges].sort((first, second) => getFraction(second) - getFraction(first));
}

function useBadgeStatus({ definition: { measure, threshold }, earnedAt, value }: BadgeProgress): string {
  const { t } = useTranslation('progress');
  const format = useFormat();
  if (earnedAt)
    return t('badges.earnedOn', { date: format.inlineDate(toCalendarDate(new Date(earnedAt)), 'longWithYear') });
  return t('badges.progress', {
    value: formatMeasure(format, measure, value),
    threshold: formatMeasure(format, measure, threshold),
  });
}

function BadgeTile({ badge, onPress }: { badge: BadgeProgress; onPress: () => void }): ReactElement {
  const { t } = useTranslation('progress');
  const name = t(`badges.items.${badge.definition.code}.name`);
  return (
    <Touchable aria-label={`${name}. ${useBadgeStatus(badge)}`} onPress={onPress} style={styles.tile}>
      <BadgeArtwork code={badge.definition.code} size={useIsNarrowScreen() ? 60 : 72} isLocked={!badge.earnedAt} />
      <Text variant="captionStrong" color={badge.earnedAt ? 'primary' : 'secondary'} align="center">
        {name}
      </Text>
      {!badge.earnedAt && (
        <View style={styles.tileProgress}>
          <ProgressBar fraction={getFraction(badge)} color={chartColors.peak} height={4} />
        </View>
      )}
    </Touchable>
  );
}

function BadgeSheet({ badge, onClose }: { badge: BadgeProgress; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const format = useFormat();
  const status = useBadgeStatus(badge);
  const { code, measure, threshold } = badge.definition;
  return (
    <Sheet
      title={t(`badges.items.${code}.name`)}
      subtitle={t(`badges.items.${code}.description`, { threshold: formatMeasure(format, measure, threshold) })}
      onClose={onClose}
    >
      <Column align="center">
        <BadgeArtwork code={code} size={148} isLocked={!badge.earnedAt} />
        {badge.earnedAt ? (
          <Pill icon="checkmark" tone="nutrition" label={status} />
        ) : (
          <Text variant="bodyStrong">{status}</Text>
        )}
      </Column>
      {!badge.earnedAt && <ProgressBar fraction={getFraction(badge)} color={chartColors.peak} height={8} />}
      <Button label={t('common:done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

/** Covers a threshold that no local save crossed, as when the records of two phones add up to it. */
function useDueBadgeAward(badges: BadgeProgress[]): void {
  const context = useCommandContext();
  const { crashReporter } = useServices();
  const hasDueBadge = badges.some(isDue);
  useEffect(() => {
    if (hasDueBadge) awardDueBadges(context).catch(crashReporter.reportError);
  }, [context, crashReporter, hasDueBadge]);
}

export function BadgeSection({ badges }: { badges: BadgeProgress[] }): ReactElement {
  const { t } = useTranslation('progress');
  const [isExpanded, setIsExpanded] = useState(false);
  const [openBadge, setOpenBadge] = useState<BadgeProgress | null>(null);
  useDueBadgeAward(badges);
  const earnedCount = badges.filter(({ earnedAt }) => earnedAt).length;
  return (
    <>
      <SectionHeader
        title={t('badges.title')}
        accessory={<Pill tone="recovery" label={t('badges.count', { earned: earnedCount, total: badges.length })} />}
      />
      <Card testID="badges">
        <Row gap="none" align="flex-start" isWrapping style={styles.grid}>
          {sortBadges(badges)
            .slice(0, isExpanded ? undefined : COLLAPSED_BADGE_COUNT)
            .map((badge) => (
              <BadgeTile key={badge.definition.code} badge={badge} onPress={() => setOpenBadge(badge)} />
            ))}
        </Row>
        <Button
          label={t(isExpanded ? 'badges.showFewer' : 'badges.showAll')}
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Card>
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.sm },
  tile: {
    width: '33.3%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  tileProgress: { width: 48 },
});
