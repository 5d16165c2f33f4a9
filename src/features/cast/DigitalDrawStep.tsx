import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SpreadLayout } from '@/components/runes/SpreadLayout';
import type { SlotInteraction } from '@/components/runes/SpreadSlot';
import { Screen } from '@/components/screen/Screen';
import { getSpread } from '@/content/spreadCatalog';
import { findEmptyPositionIndex } from '@/domain/cast';
import { getPosition, MAX_LABELED_POSITION_COUNT } from '@/domain/spread';
import { useLanguage } from '@/i18n/useLanguage';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

import { drawNextStone } from './castActions';
import { CastHeader } from './CastHeader';
import type { CastStepProps } from './castSteps';
import { DraftQuestion } from './DraftQuestion';
import { DrawLimitDialog } from './DrawLimitDialog';
import { useStoneReveal } from './useStoneReveal';

export function DigitalDrawStep({ draft, goToStep }: CastStepProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runtime = useRuntime();
  const spread = getSpread(draft.spreadId);
  const revealingStone = useStoneReveal(spread, draft.stones);
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);

  const drawStone = useRetryableAction(async () => {
    // The second tap of a double tap arrives during the animation of the first.
    if (revealingStone !== undefined) return;
    const result = await drawNextStone(runtime);
    setIsLimitDialogOpen(result === 'limitReached');
  });

  const activeIndex = revealingStone?.positionIndex ?? findEmptyPositionIndex(spread, draft.stones);
  const activePosition = activeIndex === null ? null : getPosition(spread, activeIndex);
  const ordinals = t('cast.draw.ordinals', { returnObjects: true });

  function getInteraction(positionIndex: number): SlotInteraction {
    if (positionIndex !== activeIndex) return {};
    return revealingStone === undefined
      ? { state: 'faceDown', onPress: drawStone.run }
      : { state: 'revealing' };
  }

  return (
    <Screen
      header={<CastHeader draft={draft} step="stones" />}
      footer={
        activeIndex === null ? (
          <Button label={t('cast.showResults')} onPress={() => goToStep('results')} />
        ) : (
          <Button
            label={t('cast.draw.button', { stoneOrdinal: ordinals[activeIndex] })}
            onPress={drawStone.run}
          />
        )
      }
    >
      <DraftQuestion question={draft.question} maxLineCount={3} />
      <SpreadLayout
        spread={spread}
        stones={draft.stones}
        size="large"
        getInteraction={getInteraction}
        className="grow"
      >
        {spread.positionCount > MAX_LABELED_POSITION_COUNT && (
          <AppText variant="overline" color="heroAccent" className="-mb-4 mt-5 min-h-4 text-center">
            {activePosition !== null &&
              `${activePosition.index + 1} · ${activePosition.label[language]}`}
          </AppText>
        )}
        <AppText color="onHeroMuted" className="mt-5 min-h-[66px] max-w-[320px] px-2 text-center">
          {activePosition?.meaning[language] ?? t('cast.draw.complete')}
        </AppText>
      </SpreadLayout>
      {/* The row keeps its height, so the spread does not move while the first stone turns. */}
      <View className="-mb-4 -mt-2 min-h-11">
        {draft.stones.length === 0 && (
          <Button variant="text" label={t('cast.changeMode')} onPress={() => goToStep('mode')} />
        )}
      </View>
      {isLimitDialogOpen && <DrawLimitDialog onClose={() => setIsLimitDialogOpen(false)} />}
    </Screen>
  );
}
