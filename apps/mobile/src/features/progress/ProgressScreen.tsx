import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, LargeHeader, QueryView, Screen, SectionHeader } from '@/components';
import { HabitChecklist } from '@/features/habits/HabitChecklist';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { loadBadges } from './achievements';
import { BadgeSection } from './BadgeSection';
import { CelebrationCard } from './CelebrationCard';
import { ChartSection } from './ChartSection';
import { LevelCard } from './LevelCard';
import { loadLevel, loadProgressCharts } from './queries';
import { StreakCard } from './StreakCard';
import { loadTrainingDays } from './streakQueries';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation(['progress', 'habits']);
  const overviewQuery = useLocalQuery(['progressOverview'], async (context) => ({
    level: await loadLevel(context),
    days: await loadTrainingDays(context),
  }));
  const badgeQuery = useLocalQuery(['badges'], loadBadges);
  const chartQuery = useLocalQuery(['progressCharts'], loadProgressCharts);
  return (
    <Screen>
      <LargeHeader
        title={t('title')}
        overline={t('overline')}
        actions={<IconButton icon="time-outline" label={t('history.title')} onPress={() => router.push('/history')} />}
      />
      <QueryView query={overviewQuery} skeletonHeights={[136, 440]}>
        {({ level, days }) => (
          <>
            <LevelCard progress={level} />
            <CelebrationCard />
            <StreakCard days={days} />
            <QueryView query={badgeQuery} skeletonHeights={[300]}>
              {(badges) => <BadgeSection badges={badges} />}
            </QueryView>
            <SectionHeader title={t('habits:title')} />
            <HabitChecklist />
            <QueryView query={chartQuery} skeletonHeights={[320]}>
              {(charts) => <ChartSection charts={charts} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
