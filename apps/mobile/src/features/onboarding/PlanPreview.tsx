import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Allergen, Athlete, GoalSettings, Settings, Weight } from '@/api/schema.gen';
import { EXERCISE_CATALOG } from '@/catalog/exercises';
import { Card, ListCard, ListRow, Notice, SectionHeader } from '@/components';
import { generatePlan } from '@/domain/plan/generatePlan';
import { listBaselineVolumes } from '@/domain/plan/weekVolumes';
import { DayLabel } from '@/features/plan/DayLabel';
import { GenerationNotices } from '@/features/plan/GenerationNotices';
import { PhaseChart } from '@/features/plan/PhaseChart';
import { useTrainingText } from '@/features/training/trainingText';
import { useToday } from '@/services/useNow';

export interface GoalInput {
  goal: GoalSettings;
  settings: Settings & Omit<Athlete, 'bodyWeight'>;
  allergies: Allergen[];
  bodyWeight: Weight;
}

export function PlanPreview({ goal, settings, bodyWeight }: GoalInput): ReactElement {
  const { t } = useTranslation('onboarding');
  const text = useTrainingText();
  const athlete = { ...settings, bodyWeight };
  const plan = generatePlan({ goal, athlete, startDate: useToday(), catalog: EXERCISE_CATALOG });
  return (
    <>
      <Card>
        <PhaseChart goal={goal} phases={plan.phases} weeks={listBaselineVolumes(plan)} />
      </Card>
      <GenerationNotices codes={plan.notices} />
      <SectionHeader title={t('preview.firstSessions')} />
      <ListCard>
        {plan.sessions.slice(0, goal.weekdays.length).map((session) => (
          <ListRow
            key={session.date}
            leading={<DayLabel date={session.date} />}
            title={text.sessionTitle(session)}
            subtitle={text.sessionSummary(session)}
          />
        ))}
      </ListCard>
      <Notice icon="medkit" tone="neutral" title={t('disclaimer.title')} message={t('disclaimer.message')} />
    </>
  );
}
