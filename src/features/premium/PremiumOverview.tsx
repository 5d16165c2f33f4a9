import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { RuneRing } from '@/components/runes/RuneRing';
import { RuneStone } from '@/components/runes/RuneStone';

import { usePlanStatus, usePlanStatusText } from './usePlanStatus';

const BENEFIT_IDS = ['draws', 'spreads', 'practices', 'compare'] as const;

/** In a shorter window, the artwork would push every plan out of view. */
const MIN_WINDOW_HEIGHT_FOR_ARTWORK = 640;

/** The user's status, and what Premium includes. */
export function PremiumOverview(): ReactNode {
  const { t } = useTranslation();
  const status = usePlanStatus();
  const statusText = usePlanStatusText();

  return (
    <>
      <Card variant="hero" className="items-center md:py-24">
        <HeroArtwork isLifetime={status.kind === 'lifetime'} />
        <AppText role="heading" variant="headline" color="onHero" className="text-center">
          {t('common.appName')}{' '}
          <Text className="font-serif-italic text-heroAccent">{t('premium.name')}</Text>
        </AppText>
        <AppText color="onHeroMuted" className="text-center">
          {status.kind === 'free' ? t('premium.freeStatus') : statusText}
        </AppText>
      </Card>
      <View className="gap-1.5 px-1">
        {BENEFIT_IDS.map((benefitId) => (
          <View key={benefitId} className="flex-row items-center gap-3">
            <Icon name="check" size={20} color="accent" />
            <AppText className="flex-1">{t(`premium.benefits.${benefitId}`)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

function HeroArtwork({ isLifetime }: { isLifetime: boolean }): ReactNode {
  const { height } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT_FOR_ARTWORK) return null;

  return (
    <View className="mb-2.5 flex-row items-center gap-3">
      {isLifetime ? (
        <RuneRing runeId="jera" reversed={false} diameter={220} />
      ) : (
        <>
          <RuneStone runeId="fehu" width={46} />
          <RuneStone runeId="jera" width={60} />
          <RuneStone runeId="dagaz" width={46} />
        </>
      )}
    </View>
  );
}
