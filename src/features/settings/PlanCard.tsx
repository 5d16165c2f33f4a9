import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { RuneStone } from '@/components/runes/RuneStone';
import { Touchable } from '@/components/Touchable';
import { usePlanStatusText } from '@/features/premium';

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const planStatusText = usePlanStatusText();

  return (
    <Touchable
      label={`${t('settings.more.plans')}, ${planStatusText}`}
      onPress={() => router.navigate('/plans')}
      className={`mt-1 flex-row items-center gap-4 px-4 py-5 ${CARD_CLASSES.hero}`}
    >
      <RuneStone runeId="jera" width={48} />
      <View className="flex-1 gap-0.5">
        <AppText variant="section" color="onHero">
          {t('settings.more.plans')}
        </AppText>
        <AppText variant="caption" color="heroAccent">
          {planStatusText}
        </AppText>
      </View>
      <Icon name="chevron-right" color="heroAccent" />
    </Touchable>
  );
}
