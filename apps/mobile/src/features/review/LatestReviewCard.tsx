import type { ReactElement } from 'react';
import { ListCard } from '@/components';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { loadLatestReview } from './queries';
import { ReviewRow } from './ReviewRow';

/** Renders nothing until the current goal has a review. */
export function LatestReviewCard(): ReactElement | null {
  const { data: review } = useLocalQuery(['latestReview'], loadLatestReview);
  if (!review) return null;
  return (
    <ListCard testID="latest-review">
      <ReviewRow review={review} />
    </ListCard>
  );
}
