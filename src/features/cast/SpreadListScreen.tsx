import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OriginLabel } from '@/components/OriginLabel';
import { Dialog } from '@/components/overlays/Dialog';
import { Screen } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Section } from '@/components/Section';
import { SPREADS } from '@/content/spreadCatalog';
import { canUseSpread } from '@/domain/cast';
import type { Spread, SpreadId } from '@/domain/spread';
import { checkPremiumAccess } from '@/state/premiumAccess';
import { useRuntime } from '@/state/runtimeContext';
import { useDraft } from '@/state/storeHooks';
import { useRetryableAction } from '@/state/useRetryableAction';

import { startCast } from './castActions';
import { DraftBanner } from './DraftBanner';
import { SpreadCard } from './SpreadCard';
import { useRemainingDrawsText } from './useRemainingDrawsText';

export function SpreadListScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const draft = useDraft();
  const remainingDrawsText = useRemainingDrawsText();
  const [spreadIdToConfirm, setSpreadIdToConfirm] = useState<SpreadId | null>(null);

  const startNewCast = useRetryableAction(async (spreadId: SpreadId) => {
    await startCast(runtime, spreadId);
    router.navigate('/casting');
  });

  function selectSpread(spread: Spread): void {
    if (!canUseSpread(spread, checkPremiumAccess(runtime))) {
      router.navigate({ pathname: '/plans', params: { spreadId: spread.id } });
    } else if (draft !== null) {
      setSpreadIdToConfirm(spread.id);
    } else {
      startNewCast.run(spread.id);
    }
  }

  function renderSpreads(tier: Spread['tier']): ReactNode {
    return SPREADS.filter((spread) => spread.tier === tier).map((spread) => (
      <SpreadCard key={spread.id} spread={spread} onPress={() => selectSpread(spread)} />
    ));
  }

  return (
    <Screen>
      <ScreenTitle
        overline={
          remainingDrawsText === null
            ? t('cast.spreads.overline')
            : t('cast.spreads.drawsOverline', { remainingDrawsText })
        }
        title={t('cast.spreads.title')}
        emphasis={t('cast.spreads.emphasis')}
      />
      {draft !== null && <DraftBanner draft={draft} />}
      <View className="gap-2.5">{renderSpreads('free')}</View>
      <Section title={t('cast.spreads.premium')}>{renderSpreads('premium')}</Section>
      <View className="mt-2 gap-1 px-1">
        <OriginLabel origin="modern" />
        <AppText variant="caption" color="textMuted">
          {t('cast.spreads.modernNote')}
        </AppText>
      </View>
      {spreadIdToConfirm !== null && (
        <Dialog
          title={t('cast.conflict.title')}
          message={t('cast.conflict.message')}
          actions={[
            {
              label: t('cast.conflict.discard'),
              isDestructive: true,
              onPress: () => startNewCast.run(spreadIdToConfirm),
            },
            { label: t('cast.conflict.resume'), onPress: () => router.navigate('/casting') },
          ]}
          onClose={() => setSpreadIdToConfirm(null)}
        />
      )}
    </Screen>
  );
}
