import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SpreadThumbnail } from '@/components/runes/SpreadThumbnail';
import type { Spread } from '@/domain/spread';
import { useLanguage } from '@/i18n/useLanguage';

type Props = {
  spread: Spread;
};

export function LockedSpreadCard({ spread }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View className={`flex-row items-center gap-3 py-2 pl-2 pr-4 ${CARD_CLASSES.accent}`}>
      <SpreadThumbnail spread={spread} size={44} />
      <AppText variant="bodyStrong" className="flex-1">
        {t('premium.lockedSpread', { name: spread.names[language] })}
      </AppText>
      <Icon name="lock-outline" color="accent" />
    </View>
  );
}
