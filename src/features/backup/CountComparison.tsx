import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { JournalCounts } from '@/domain/backup';

const COUNT_NAMES = [
  'readingCount',
  'followUpCount',
  'comparisonCount',
  'reviewItemCount',
] as const;

type Props = {
  storedCounts: JournalCounts;
  incomingCounts: JournalCounts;
};

export function CountComparison({ storedCounts, incomingCounts }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="hero" className="gap-2.5 p-5">
      <View className="flex-row items-center gap-2">
        <AppText variant="overline" color="onHeroMuted" className="flex-1">
          {t('backup.import.confirmation.stored')}
        </AppText>
        <Icon name="arrow-left" size={18} color="heroAccent" />
        <AppText variant="overline" color="heroAccent" className="flex-1 text-right">
          {t('backup.import.confirmation.incoming')}
        </AppText>
      </View>
      {COUNT_NAMES.map((countName) => (
        <CountRow
          key={countName}
          name={t(`backup.import.confirmation.counts.${countName}`)}
          storedCount={storedCounts[countName]}
          incomingCount={incomingCounts[countName]}
        />
      ))}
    </Card>
  );
}

type CountRowProps = {
  name: string;
  storedCount: number;
  incomingCount: number;
};

function CountRow({ name, storedCount, incomingCount }: CountRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('backup.import.confirmation.countLabel', { name, storedCount, incomingCount })}
      className="gap-2.5"
    >
      <View className="h-px bg-heroAccent opacity-20" />
      <View className="flex-row items-center gap-2">
        <AppText
          variant="section"
          color="onHero"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          className="min-w-16"
        >
          {t('backup.import.confirmation.count', { value: storedCount })}
        </AppText>
        <AppText
          variant="caption"
          color="onHeroMuted"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          className="flex-1 text-center"
        >
          {name}
        </AppText>
        <AppText
          variant="section"
          color="heroAccent"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          className="min-w-16 text-right"
        >
          {t('backup.import.confirmation.count', { value: incomingCount })}
        </AppText>
      </View>
    </View>
  );
}
