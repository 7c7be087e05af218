import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CoachContext } from '@/api/schema.gen';
import { Button, Column, DividedList, Icon, ListRow, QueryView, Sheet, Text, type IconName } from '@/components';
import { joinDetails } from '@/features/training/trainingText';
import { capitalize, type Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { spacing, type Tone } from '@/theme';
import { loadCoachContext } from './context/loadCoachContext';

const SECTIONS = [
  { name: 'goal', icon: 'flag', tone: 'training' },
  { name: 'sessions', icon: 'calendar', tone: 'training' },
  { name: 'exercises', icon: 'barbell', tone: 'training' },
  { name: 'adjustments', icon: 'time', tone: 'effort' },
  { name: 'health', icon: 'heart', tone: 'health' },
  { name: 'nutrition', icon: 'restaurant', tone: 'nutrition' },
] as const satisfies readonly { name: string; icon: IconName; tone: Tone }[];
type SectionName = (typeof SECTIONS)[number]['name'];

function listSectionLines(context: CoachContext, format: Formatter): Record<SectionName, string[]> {
  const t = i18n.getFixedT(format.language, ['coach', 'training', 'health']);
  const { goal, progress, readiness, nutrition } = context;
  const { sessions = [], exercises = [], adjustments = [], restrictions = [], metrics = [] } = context;
  return {
    goal: [
      ...(goal ? [joinDetails(goal.title, format.date(goal.targetDate, 'short')), t('training:weekOf', goal)] : []),
      ...(goal?.paces ?? []),
      ...(progress ? [t('context.progress', progress)] : []),
    ],
    sessions: sessions.map(({ date, title }) => joinDetails(format.date(date, 'medium'), title)),
    exercises: exercises.map(({ name, prescription, load }) =>
      joinDetails(name, prescription, load && format.weight(load)),
    ),
    adjustments: adjustments.map(({ title }) => title),
    health: [
      ...restrictions.map(({ area, endDate }) =>
        t('training:restriction.title', {
          area: t(`training:bodyArea.${area}`),
          date: format.inlineDate(endDate, 'long'),
        }),
      ),
      ...(readiness ? [t('context.readiness', readiness), ...(readiness.factors ?? [])] : []),
      ...metrics.map(({ metric, value }) => `${t(`health:metrics.${metric}.name`)}: ${value}`),
    ],
    nutrition: nutrition
      ? [
          t('context.targets', nutrition.targets),
          ...(nutrition.allergies ?? []).map(capitalize),
          t('context.foodLists'),
          ...(nutrition.meals ?? []).map(({ date, name }) => joinDetails(format.date(date, 'weekdayShort'), name)),
        ]
      : [],
  };
}

function ContextSections({ context }: { context: CoachContext }): ReactElement {
  const { t } = useTranslation('coach');
  const linesBySection = listSectionLines(context, useFormat());
  const [openName, setOpenName] = useState<SectionName | null>(null);
  return (
    <DividedList>
      {SECTIONS.filter(({ name }) => linesBySection[name].length > 0).map(({ name, icon, tone }) => (
        <Column key={name} gap="none">
          <ListRow
            icon={icon}
            tone={tone}
            title={t(`context.section.${name}`)}
            subtitle={name === openName ? undefined : `${linesBySection[name][0]}…`}
            trailing={<Icon name={name === openName ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />}
            onPress={() => setOpenName(name === openName ? null : name)}
          />
          {name === openName && (
            <Text variant="caption" style={styles.lines}>
              {linesBySection[name].join('\n')}
            </Text>
          )}
        </Column>
      ))}
    </DividedList>
  );
}

/** Shows the context that a question would carry if it were sent now. */
export function ContextSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['coach', 'common']);
  const query = useLocalQuery(['coachContext'], (context) => loadCoachContext(context));
  return (
    <Sheet title={t('context.title')} subtitle={t('context.message')} onClose={onClose}>
      <QueryView query={query} skeletonHeights={[320]}>
        {(context) => <ContextSections context={context} />}
      </QueryView>
      <Button label={t('common:done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ lines: { paddingBottom: spacing.md, lineHeight: 22 } });
