import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  EmptyState,
  ListCard,
  NavigationHeader,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Text,
} from '@/components';
import { AdjustmentRow } from '@/features/adjustments/AdjustmentRow';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { loadReviewDetail, type ReviewDetail } from './queries';
import { NutritionCard, RatingsCard } from './ReviewCards';
import { describeReview } from './reviewText';
import { SessionRing } from './SessionRing';
import { useReviewRefresh } from './useReviewTask';
import { VolumeCard } from './VolumeCard';

function ReviewView({ review: { week, summary }, adjustments }: ReviewDetail): ReactElement {
  const { t } = useTranslation(['review', 'training']);
  const training = useTrainingText();
  const { headline, sentences } = describeReview(summary, useFormat());
  return (
    <>
      <Card>
        <Row gap="lg">
          <SessionRing summary={summary} size="large" />
          <Column gap="xs" isFlexible>
            <Text variant="label" color="training">
              {joinDetails(training.week(week), t(`training:phase.${summary.phase}`))}
            </Text>
            <Text role="heading" variant="heading">
              {headline}
            </Text>
          </Column>
        </Row>
        <Text>{sentences}</Text>
      </Card>
      {summary.sessions.length > 0 && <VolumeCard summary={summary} />}
      {summary.ratings && <RatingsCard ratings={summary.ratings} />}
      {summary.nutrition && <NutritionCard nutrition={summary.nutrition} />}
      {adjustments.length > 0 && (
        <>
          <SectionHeader title={t('adjustments')} />
          <ListCard>
            {adjustments.map((adjustment) => (
              <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const format = useFormat();
  const { reviewId } = useLocalSearchParams<{ reviewId: string }>();
  const query = useLocalQuery(['review', reviewId], (context) => loadReviewDetail(context, reviewId));
  const review = query.data?.review;
  useReviewRefresh();
  return (
    <Screen
      header={
        <NavigationHeader title={t('title')} subtitle={review && format.dateRange(review.date, review.endDate)} />
      }
    >
      <QueryView query={query}>
        {(detail) =>
          detail ? (
            <ReviewView {...detail} />
          ) : (
            <EmptyState
              title={t('common:notFound.title')}
              message={t('common:notFound.message')}
              action={{ label: t('listTitle'), onPress: () => router.replace('/reviews') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
