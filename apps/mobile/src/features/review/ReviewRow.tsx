import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeeklyReview } from '@/api/schema.gen';
import { ListRow } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { describeReview } from './reviewText';
import { SessionRing } from './SessionRing';

export function ReviewRow({ review: { id, week, date, endDate, summary } }: { review: WeeklyReview }): ReactElement {
  const { t } = useTranslation('review');
  const format = useFormat();
  return (
    <ListRow
      leading={<SessionRing summary={summary} size="small" />}
      title={week === 0 ? t('introTitle') : t('weekTitle', { week })}
      subtitle={`${format.dateRange(date, endDate)}\n${describeReview(summary, format).headline}`}
      onPress={() => router.push({ pathname: '/reviews/[reviewId]', params: { reviewId: id } })}
    />
  );
}
