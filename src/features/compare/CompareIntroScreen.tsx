import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RuneStone } from '@/components/runes/RuneStone';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import type { RuneId } from '@/domain/rune';
import { usePremiumAccess } from '@/state/premiumAccess';

import { NewComparisonButton } from './NewComparisonButton';
import { ComparedStone } from './view/ComparedStone';

const BENEFITS = [
  { id: 'layout', icon: 'view-column-outline' },
  { id: 'sharedRunes', icon: 'link-variant' },
  { id: 'note', icon: 'feather' },
] as const;

/** Shows what Compare offers. It is both the empty state and the locked state. */
export function CompareIntroScreen(): ReactNode {
  const { t } = useTranslation();
  const hasPremium = usePremiumAccess();

  return (
    <Screen
      header={<ScreenHeader title={t('compare.title')} />}
      footer={hasPremium ? <NewComparisonButton /> : <LockedFooter />}
    >
      <Card
        variant="hero"
        className="grow items-center justify-center gap-1 py-6 md:grow-0 md:py-24"
      >
        <View className="mb-4 flex-row gap-4">
          <ExampleSpread isReversed={false} otherRuneIds={['ansuz', 'kenaz']} />
          <View className="w-px bg-heroAccent opacity-25" />
          <ExampleSpread isReversed otherRuneIds={['raidho', 'dagaz']} />
        </View>
        <AppText role="heading" variant="headline" color="onHero" className="text-center">
          {t('compare.offer.title')}
        </AppText>
        <AppText color="onHeroMuted" className="max-w-[300px] text-center">
          {t('compare.offer.message')}
        </AppText>
      </Card>
      <ListGroup>
        {BENEFITS.map(({ id, icon }) => (
          <ListRow
            key={id}
            leading={<IconCircle icon={icon} />}
            title={t(`compare.offer.benefits.${id}`)}
            titleVariant="body"
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

type ExampleSpreadProps = {
  /** The orientation of the rune that both examples share. */
  isReversed: boolean;
  otherRuneIds: readonly RuneId[];
};

function ExampleSpread({ isReversed, otherRuneIds }: ExampleSpreadProps): ReactNode {
  return (
    <View className="items-center gap-1">
      <ComparedStone stone={{ runeId: 'laguz', reversed: isReversed }} width={72} isShared />
      <View className="flex-row gap-2">
        {otherRuneIds.map((runeId) => (
          <RuneStone key={runeId} runeId={runeId} width={50} />
        ))}
      </View>
    </View>
  );
}

function LockedFooter(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center justify-center gap-2 px-2">
        <Icon name="lock-outline" size={18} color="accent" />
        <AppText variant="captionStrong" color="accent" className="shrink">
          {t('compare.locked.title')}
        </AppText>
      </View>
      <Button label={t('common.seePlans')} onPress={() => router.navigate('/plans')} />
    </>
  );
}
