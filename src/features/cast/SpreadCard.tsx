import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SpreadThumbnail } from '@/components/runes/SpreadThumbnail';
import { Touchable } from '@/components/Touchable';
import { canUseSpread } from '@/domain/cast';
import type { Spread } from '@/domain/spread';
import { useLanguage } from '@/i18n/useLanguage';
import { usePremiumAccess } from '@/state/premiumAccess';

type Props = {
  spread: Spread;
  onPress: () => void;
};

export function SpreadCard({ spread, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLocked = !canUseSpread(spread, usePremiumAccess());
  const description = `${spread.names[language]}, ${spread.summary[language]}`;

  return (
    <Touchable
      label={isLocked ? `${description}, ${t('common.locked')}` : description}
      onPress={onPress}
      className={`flex-row items-center gap-3 p-3 ${CARD_CLASSES.surface}`}
    >
      <SpreadThumbnail spread={spread} />
      <View className="flex-1 gap-0.5">
        <AppText variant="cardTitle">{spread.names[language]}</AppText>
        <AppText variant="caption" color="textMuted">
          {spread.summary[language]}
        </AppText>
      </View>
      <Icon name={isLocked ? 'lock-outline' : 'chevron-right'} />
    </Touchable>
  );
}
