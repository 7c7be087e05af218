import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedList } from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { addDays, getWeekStart } from '@/domain/calendar';
import { type Change, ChangeRow } from '@/features/plan/ChangeRow';
import { PhaseChart } from '@/features/plan/PhaseChart';
import { GenerationNotices } from '@/features/plan/GenerationNotices';
import type { PlanComparison } from '@/features/plan/SessionChanges';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';

/** The plan after a goal edit, and each setting and total that differs. */
export function GoalChanges({ before, after }: PlanComparison): ReactElement {
  const { t } = useTranslation(['goal', 'training', 'onboarding']);
  const format = useFormat();
  const text = useTrainingText();
  const monday = getWeekStart(after.goal.startDate);
  const compare = (label: string, describe: (plan: PlanView) => string): Change => ({
    label,
    before: describe(before),
    after: describe(after),
  });

  const changes = [
    compare(t('edit.type'), ({ goal }) => text.goal(goal)),
    compare(t('edit.date'), ({ goal }) => format.date(goal.targetDate, 'longWithYear')),
    compare(t('edit.days'), ({ goal }) =>
      goal.weekdays.map((weekday) => format.date(addDays(monday, weekday - 1), 'weekdayShort')).join(', '),
    ),
    compare(t('edit.length'), ({ goal }) => format.minutes(goal.sessionMinutes)),
    compare(t('onboarding:experience.title'), ({ baseline }) =>
      t(`training:experience.${baseline.athlete.experience}`),
    ),
    compare(
      t('onboarding:equipment.title'),
      ({ baseline }) =>
        baseline.athlete.equipment.map((item) => t(`training:equipment.${item}`)).join(', ') ||
        t('training:equipment.none'),
    ),
    compare(t('edit.sessionsLeft'), ({ sessions }) =>
      format.number(sessions.filter(({ status }) => status === 'planned').length),
    ),
    compare(t('edit.nextSession'), ({ nextSession }) =>
      nextSession
        ? joinDetails(format.date(nextSession.date, 'medium'), text.sessionTitle(nextSession.prescription))
        : '–',
    ),
  ].filter((change) => change.before !== change.after);

  return (
    <>
      <PhaseChart
        goal={after.goal}
        phases={after.baseline.phases}
        weeks={after.weeks}
        currentWeek={after.currentWeek?.week}
        selectedWeek={after.currentWeek?.week}
      />
      <DividedList>
        {changes.map((change) => (
          <ChangeRow key={change.label} {...change} />
        ))}
      </DividedList>
      <GenerationNotices codes={after.baseline.notices} />
    </>
  );
}
