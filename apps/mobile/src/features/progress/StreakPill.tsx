import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { loadStreakLength } from './streakQueries';

export function StreakPill(): ReactElement | null {
  const { t } = useTranslation('progress');
  const { data: count } = useLocalQuery(['streakLength'], loadStreakLength);
  return count ? <Pill icon="flame" tone="effort" label={t('streak.length', { count })} /> : null;
}
