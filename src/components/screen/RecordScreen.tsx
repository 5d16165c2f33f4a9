import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { NotFoundScreen } from './NotFoundScreen';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { QueryView } from '../states/QueryView';

type Props<Data> = {
  /** Null data means that the record does not exist. */
  query: UseQueryResult<Data | null>;
  /** Renders the whole screen for the loaded record. */
  children: (data: Data) => ReactNode;
};

/** Renders the loading, error and not-found screens of a route that shows one record. */
export function RecordScreen<Data>({ query, children }: Props<Data>): ReactNode {
  if (!query.isSuccess) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryView query={query} skeletonHeights={[72, 188, 120, 200]}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return query.data === null ? <NotFoundScreen /> : children(query.data);
}
