import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';

import { useNumberFormatter } from './useNumberFormatter';

type Props = {
  leading: ReactNode;
  title: string;
  readingCount: number;
  /** The count at which the bar is full. */
  maxReadingCount: number;
  onPress: () => void;
};

export function RankingRow({
  leading,
  title,
  readingCount,
  maxReadingCount,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatNumber = useNumberFormatter();

  return (
    <Touchable
      label={`${title}, ${t('journal.readingCount', { count: readingCount })}`}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      {leading}
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-end justify-between gap-x-2">
          <AppText variant="content" className="shrink">
            {title}
          </AppText>
          <AppText variant="bodyStrong" color="accent">
            {formatNumber(readingCount)}
          </AppText>
        </View>
        <ProgressBar fraction={readingCount / maxReadingCount} />
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}
