import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EnterTransition } from '../EnterTransition';

const DEFAULT_BLOCK_HEIGHTS = [140, 140, 140];

type Props = {
  blockHeights?: readonly number[];
};

/** Placeholder blocks. They fade in, so a load that takes a few frames shows no flash. */
export function Skeleton({ blockHeights = DEFAULT_BLOCK_HEIGHTS }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EnterTransition>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {blockHeights.map((height, index) => (
          <View
            key={index}
            className="gap-2.5 overflow-hidden rounded-card bg-surfaceMuted p-4"
            style={{ height }}
          >
            <View className="h-2.5 w-1/3 rounded-full bg-border" />
            <View className="h-3.5 w-3/4 rounded-full bg-border" />
          </View>
        ))}
      </View>
    </EnterTransition>
  );
}
