import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, LargeHeader, Pill, QueryView, Screen, SectionHeader } from '@/components';
import { SyncIndicator } from '@/features/account/SyncIndicator';
import { HabitChecklist } from '@/features/habits/HabitChecklist';
import { HealthAccessCard } from '@/features/health/HealthAccessCard';
import { MetricCards } from '@/features/health/MetricCards';
import { ReadinessCard } from '@/features/health/ReadinessCard';
import { TodayMealsCard } from '@/features/nutrition/TodayMealsCard';
import { CelebrationCard } from '@/features/progress/CelebrationCard';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useToday } from '@/services/useNow';
import { loadToday } from './queries';
import { ShortcutList } from './ShortcutList';
import { StateCard } from './StateCard';
import { TodayNotices } from './TodayNotices';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation(['today', 'habits', 'progress']);
  const format = useFormat();
  const query = useLocalQuery(['today'], loadToday);
  return (
    <Screen>
      <LargeHeader
        title={t('title')}
        overline={format.date(useToday(), 'full')}
        actions={
          <>
            <IconButton icon="scan-outline" label={t('scanFood')} onPress={() => router.push('/scanner')} />
            <IconButton icon="settings-outline" label={t('settings')} onPress={() => router.push('/settings')} />
          </>
        }
      />
      <QueryView query={query} skeletonHeights={[156, 186, 120]}>
        {({ plan, state, latestChange, readiness, metrics, streakLength }) => (
          <>
            <ReadinessCard readiness={readiness} />
            <StateCard plan={plan} state={state} />
            {plan?.goal.status === 'active' && <TodayNotices plan={plan} latestChange={latestChange} />}
            <CelebrationCard />
            <HealthAccessCard isOnToday />
            {metrics.some(({ latestSample }) => latestSample) && <MetricCards summaries={metrics} />}
            <SectionHeader
              title={t('habits:title')}
              accessory={
                streakLength > 0 && (
                  <Pill icon="flame" tone="effort" label={t('progress:streak.length', { count: streakLength })} />
                )
              }
            />
            <HabitChecklist />
            <TodayMealsCard />
            <ShortcutList
              isTraining={plan?.goal.status === 'active' && plan.nextSession !== null}
              isPaused={Boolean(plan?.currentPause)}
            />
            <SyncIndicator />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
