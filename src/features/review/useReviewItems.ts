import type { UseQueryResult } from '@tanstack/react-query';

import { listReviewItems } from '@/db/reviewRepository';
import type { ReviewItem } from '@/domain/review';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

export function useReviewItems(): UseQueryResult<ReviewItem[]> {
  return useDatabaseQuery(['reviewItems'], listReviewItems);
}
