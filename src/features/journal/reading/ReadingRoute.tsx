import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/screen/RecordScreen';
import { findReading } from '@/db/readingRepository';
import type { Reading } from '@/domain/reading';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

type Props = {
  children: (reading: Reading) => ReactNode;
};

/** Loads the reading of the `readingId` route parameter, and renders `children` with it. */
export function ReadingRoute({ children }: Props): ReactNode {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  const query = useDatabaseQuery(['reading', readingId], (executor) =>
    findReading(executor, readingId),
  );
  return <RecordScreen query={query}>{children}</RecordScreen>;
}
