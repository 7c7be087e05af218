import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListCard, NavigationHeader, QueryView, Screen } from '@/components';
import { groupBy } from '@/domain/collections';
import { REVIEW_HOUR } from '@/domain/review/summarizeWeek';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { loadReviews } from './queries';
import { ReviewRow } from './ReviewRow';
import { useReviewRefresh } from './useReviewTask';

export function ReviewListScreen(): ReactElement {
  const { t } = useTranslation('review');
  const query = useLocalQuery(['reviews'], loadReviews);
  useReviewRefresh();
  return (
    <Screen header={<NavigationHeader title={t('listTitle')} />}>
      <QueryView query={query}>
        {(reviews) =>
          reviews.length === 0 ? (
            <EmptyState
              icon="calendar"
              title={t('empty.title')}
              message={t('empty.message', { hour: REVIEW_HOUR })}
              action={{ label: t('empty.action'), onPress: () => router.dismissTo('/plan') }}
            />
          ) : (
            [...groupBy(reviews, ({ goalId }) => goalId)].map(([goalId, goalReviews]) => (
              <ListCard key={goalId}>
                {goalReviews.map((review) => (
                  <ReviewRow key={review.id} review={review} />
                ))}
              </ListCard>
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
