import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SpreadThumbnail } from '@/components/runes/SpreadThumbnail';
import { getReadingTitle } from '@/content/readingTitle';
import { getSpread } from '@/content/spreadCatalog';
import type { Reading } from '@/domain/reading';
import { useLanguage } from '@/i18n/useLanguage';
import { useDateFormatter } from '@/state/useDateFormatter';

type Props = {
  reading: Reading;
  maxLineCount?: number;
};

export function ReadingSummary({ reading, maxLineCount = 2 }: Props): ReactNode {
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const spread = getSpread(reading.spreadId);

  return (
    <View className="flex-row items-center gap-3">
      <SpreadThumbnail spread={spread} size={48} />
      <View className="flex-1">
        <AppText variant="caption" color="textMuted" numberOfLines={maxLineCount}>
          {formatDate(reading.localDate, 'shortDayMonth')} · {spread.names[language]}
        </AppText>
        <AppText variant="content" numberOfLines={maxLineCount}>
          {getReadingTitle(reading, language)}
        </AppText>
      </View>
    </View>
  );
}
