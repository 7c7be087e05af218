import type { DishCandidate } from '@/api/schema.gen';

const ACCEPTED_CONFIDENCE = 0.7;
const MIN_CONFIDENCE = 0.3;

/** Returns whether to accept the first candidate, let the user choose one, or offer search instead. */
export function decideRecognitionStep(
  candidates: readonly Pick<DishCandidate, 'confidence'>[],
): 'accept' | 'choose' | 'search' {
  const confidence = candidates[0]?.confidence ?? 0;
  if (confidence >= ACCEPTED_CONFIDENCE) return 'accept';
  return confidence >= MIN_CONFIDENCE ? 'choose' : 'search';
}
