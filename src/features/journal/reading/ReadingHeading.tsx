import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getSpread } from '@/content/spreadCatalog';
import { isLongQuestion, type Reading } from '@/domain/reading';
import { preventBreakBeforePunctuation } from '@/domain/text';
import { useLanguage } from '@/i18n/useLanguage';
import { useDateFormatter } from '@/state/useDateFormatter';

type Props = {
  reading: Reading;
};

export function ReadingHeading({ reading }: Props): ReactNode {
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const { question } = reading;
  const date = formatDate(reading.localDate, 'weekdayDayMonth');
  const spreadName = getSpread(reading.spreadId).names[language];

  return (
    <View className="gap-1">
      <AppText variant="overline" color="accent">
        {question === null ? date : `${date} · ${spreadName}`}
      </AppText>
      <AppText
        role="heading"
        variant={question !== null && isLongQuestion(question) ? 'cardTitle' : 'headline'}
      >
        {preventBreakBeforePunctuation(question ?? spreadName)}
      </AppText>
    </View>
  );
}
