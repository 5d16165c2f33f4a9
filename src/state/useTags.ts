import type { UseQueryResult } from '@tanstack/react-query';

import { listTags } from '@/db/tagRepository';
import type { TagUsage } from '@/domain/tag';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useTags(): UseQueryResult<TagUsage[]> {
  return useDatabaseQuery(['tags'], listTags);
}
