import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

type Props<Data> = {
  query: UseQueryResult<Data>;
  skeletonHeights?: readonly number[];
  children: (data: Data) => ReactNode;
};

/** Renders a skeleton while `query` loads, an error with Retry when it fails, and then `children`. */
export function QueryView<Data>({ query, skeletonHeights, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();

  if (query.status === 'pending') return <Skeleton blockHeights={skeletonHeights} />;
  if (query.status === 'error') {
    return (
      <ErrorState
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return children(query.data);
}
