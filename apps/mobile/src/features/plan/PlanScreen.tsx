import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, LargeHeader, ListCard, ListRow, QueryView, Screen, SectionHeader } from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { countDaysBetween } from '@/domain/calendar';
import { LatestReviewCard } from '@/features/review/LatestReviewCard';
import { usePlan } from '@/features/training/hooks';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useToday } from '@/services/useNow';

import { GenerationNotices } from './GenerationNotices';
import { NoActivePlan } from './NoActivePlan';
import { PhaseChart } from './PhaseChart';
import { PhaseTimeline } from './PhaseTimeline';
import { PlanNotices } from './PlanNotices';
import { WeekSection } from './WeekSection';

const READING_LINKS = [
  { key: 'log', icon: 'time', tone: 'effort', path: '/adjustments' },
  { key: 'reviews', icon: 'stats-chart', tone: 'recovery', path: '/reviews' },
  { key: 'library', icon: 'barbell', tone: 'training', path: '/exercises' },
  { key: 'evidence', icon: 'book', tone: 'nutrition', path: '/evidence' },
] as const;
const CHANGE_LINKS = [
  { key: 'edit', icon: 'create', tone: 'training', path: '/goal/edit' },
  { key: 'pause', icon: 'pause', tone: 'recovery', path: '/pause' },
  { key: 'pain', icon: 'bandage', tone: 'health', path: '/pain-report' },
] as const;

export function PlanScreen(): ReactElement {
  const { t } = useTranslation('plan');
  const text = useTrainingText();
  const today = useToday();
  const query = usePlan();

  function describeGoal({ goal }: PlanView): string {
    const dayCount = countDaysBetween(today, goal.targetDate);
    if (goal.status !== 'active' || dayCount < 0) return joinDetails(text.goal(goal), t('finished'));
    return joinDetails(text.goal(goal), dayCount === 0 ? t('goalDay') : t('daysToGo', { count: dayCount }));
  }

  return (
    <Screen>
      <LargeHeader
        title={t('title')}
        overline={query.data ? describeGoal(query.data) : undefined}
        actions={
          <>
            <IconButton icon="barbell-outline" label={t('links.library')} onPress={() => router.push('/exercises')} />
            <IconButton icon="time-outline" label={t('links.log')} onPress={() => router.push('/adjustments')} />
          </>
        }
      />
      <QueryView query={query} skeletonHeights={[250, 130, 260]}>
        {(plan) =>
          plan ? (
            // A new baseline or a new week brings the selection back to the current week.
            <PlanOverview key={`${plan.baseline.id}:${plan.currentWeek?.week}`} plan={plan} />
          ) : (
            <NoActivePlan hasEnded={false} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function PlanOverview({ plan }: { plan: PlanView }): ReactElement {
  const { t } = useTranslation('plan');
  const { goal, baseline, weeks, currentWeek } = plan;
  const isEmptyIntro = currentWeek?.week === 0 && currentWeek.sessions.length === 0;
  const [selectedWeek, setSelectedWeek] = useState(isEmptyIntro ? 1 : (currentWeek ?? weeks.at(-1))?.week);
  const weekIndex = weeks.findIndex(({ week }) => week === selectedWeek);
  const [previous, selected, next] = [weeks[weekIndex - 1], weeks[weekIndex], weeks[weekIndex + 1]];
  const isUnderWay = goal.status === 'active' && currentWeek !== null;

  return (
    <>
      <PlanNotices plan={plan} />
      <Card>
        <PhaseChart
          goal={goal}
          phases={baseline.phases}
          weeks={weeks}
          currentWeek={currentWeek?.week}
          selectedWeek={selectedWeek}
          onSelectWeek={setSelectedWeek}
        />
      </Card>
      {selected && (
        <WeekSection
          week={selected}
          onPrevious={previous && (() => setSelectedWeek(previous.week))}
          onNext={next && (() => setSelectedWeek(next.week))}
        />
      )}
      <LatestReviewCard />
      <SectionHeader title={t('phases.title')} />
      <PhaseTimeline plan={plan} />
      {isUnderWay && <GenerationNotices codes={baseline.notices} />}
      <SectionHeader title={t('links.title')} />
      {(isUnderWay ? [CHANGE_LINKS, READING_LINKS] : [READING_LINKS]).map((links) => (
        <ListCard key={links[0].key}>
          {links.map(({ key, icon, tone, path }) => (
            <ListRow key={key} title={t(`links.${key}`)} icon={icon} tone={tone} onPress={() => router.push(path)} />
          ))}
        </ListCard>
      ))}
    </>
  );
}
