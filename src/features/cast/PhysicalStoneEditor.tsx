import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/overlays/Dialog';
import { RunePicker } from '@/components/runes/RunePicker';
import { SpreadLayout } from '@/components/runes/SpreadLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useHaptics } from '@/components/useHaptics';
import { getRune } from '@/content/runeCatalog';
import { assignRune, setStone, swapStones } from '@/domain/cast';
import { findStone, type Stone } from '@/domain/reading';
import {
  getOrientation,
  isReversible,
  ORIENTATIONS,
  type Orientation,
  type RuneId,
} from '@/domain/rune';
import { getPosition, type Spread } from '@/domain/spread';
import { useLanguage } from '@/i18n/useLanguage';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';

type Props = {
  spread: Spread;
  stones: readonly Stone[];
  /** The position that the rune grid and the orientation control edit. */
  positionIndex: number;
  onSelectPosition: (positionIndex: number) => void;
  onChangeStones: (stones: Stone[]) => void;
};

export function PhysicalStoneEditor({
  spread,
  stones,
  positionIndex,
  onSelectPosition,
  onChangeStones,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runtime = useRuntime();
  const playHaptic = useHaptics();
  const [swapCandidate, setSwapCandidate] = useState<Stone | null>(null);
  const stone = findStone(stones, positionIndex);
  const canReverse = stone !== undefined && isReversible(stone.runeId);
  const prompt = t('cast.physical.prompt', {
    label: getPosition(spread, positionIndex).label[language],
  });
  useAnnouncement(prompt);

  function selectRune(runeId: RuneId): void {
    const assignment = assignRune(stones, positionIndex, runeId);
    if (assignment.kind === 'assigned') {
      playHaptic('selection');
      onChangeStones(assignment.stones);
      return;
    }
    playHaptic('rejection');
    if (stone === undefined) showSnackbar(runtime, { message: t('cast.physical.duplicate') });
    else setSwapCandidate(assignment.existingStone);
  }

  function setOrientation(orientation: Orientation): void {
    if (stone !== undefined)
      onChangeStones(setStone(stones, { ...stone, reversed: orientation === 'reversed' }));
  }

  return (
    <>
      <SpreadLayout
        spread={spread}
        stones={stones}
        size="small"
        getInteraction={(index) => ({
          state: index === positionIndex ? 'selected' : undefined,
          onPress: () => onSelectPosition(index),
        })}
      />
      <AppText role="heading" variant="section">
        {prompt}
      </AppText>
      <RunePicker
        selectedRuneId={stone?.runeId ?? null}
        usedRuneIds={stones.map(({ runeId }) => runeId)}
        onSelect={selectRune}
      />
      <SegmentedControl
        label={t('cast.physical.orientation')}
        values={ORIENTATIONS}
        selectedValue={stone === undefined ? 'upright' : getOrientation(stone)}
        getLabel={(orientation) => t(`runes.orientations.${orientation}`)}
        onChange={setOrientation}
        isDisabled={!canReverse}
      />
      {stone !== undefined && !canReverse && (
        <AppText variant="caption" color="textMuted" className="text-center">
          {t('runes.notReversible', { name: getRune(stone.runeId).names[language] })}
        </AppText>
      )}
      {stone !== undefined && swapCandidate !== null && (
        <Dialog
          title={t('cast.physical.duplicate')}
          message={t('cast.physical.swapMessage', {
            firstName: getRune(stone.runeId).names[language],
            secondName: getRune(swapCandidate.runeId).names[language],
          })}
          actions={[
            {
              label: t('cast.physical.swap'),
              onPress: () => onChangeStones(swapStones(stones, stone, swapCandidate)),
            },
          ]}
          onClose={() => setSwapCandidate(null)}
        />
      )}
    </>
  );
}
