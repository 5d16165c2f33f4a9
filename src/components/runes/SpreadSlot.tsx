import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRune } from '@/content/runeCatalog';
import type { Stone } from '@/domain/reading';
import type { SpreadPosition } from '@/domain/spread';
import { useLanguage } from '@/i18n/useLanguage';

import { AppText, CONSTRAINED_FONT_SCALE } from '../AppText';
import { Touchable } from '../Touchable';
import { EmptyPosition } from './EmptyPosition';
import { RevealedStone } from './RevealedStone';
import { RuneStone } from './RuneStone';
import { StoneGlow } from './StoneGlow';
import { useStoneLabels } from './useStoneLabels';

const GLOW_RADIUS_RATIO = 1.05;

export type SlotInteraction = {
  /** "faceDown" waits to be drawn, "revealing" turns over, and "selected" is being entered. */
  state?: 'faceDown' | 'revealing' | 'selected';
  onPress?: () => void;
};

type Props = SlotInteraction & {
  position: SpreadPosition;
  stone: Stone | undefined;
  stoneWidth: number;
  caption: 'label' | 'number';
};

/** One position of a `SpreadLayout`. */
export function SpreadSlot(props: Props): ReactNode {
  const { position, stone, stoneWidth, caption, state, onPress } = props;
  const { describePosition } = useStoneLabels();
  const label = describePosition(position, stone);
  const isSelected = state === 'selected';
  const isBeingDrawn = state === 'faceDown' || state === 'revealing';
  const className = `grow items-center rounded-card border py-1 ${isSelected ? 'border-heroAccent' : 'border-transparent'}`;
  const content = (
    <>
      <View>
        {isBeingDrawn && <StoneGlow radius={stoneWidth * GLOW_RADIUS_RATIO} />}
        <View>
          <SlotStone {...props} />
        </View>
        {caption === 'number' && stone !== undefined && <NumberBadge number={position.index + 1} />}
      </View>
      {caption === 'label' && <SlotLabel {...props} />}
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible role="img" aria-label={label} className={className}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} className={className}>
      {content}
    </Touchable>
  );
}

function SlotStone({ position, stone, stoneWidth, state }: Props): ReactNode {
  if (state === 'faceDown') return <RuneStone runeId={null} width={stoneWidth} />;
  if (stone === undefined)
    return <EmptyPosition positionNumber={position.index + 1} width={stoneWidth} />;

  const stoneProps = { runeId: stone.runeId, reversed: stone.reversed, width: stoneWidth };
  return state === 'revealing' ? <RevealedStone {...stoneProps} /> : <RuneStone {...stoneProps} />;
}

function NumberBadge({ number }: { number: number }): ReactNode {
  return (
    <View className="absolute -left-1.5 -top-0.5 h-5 w-5 items-center justify-center rounded-full border border-heroAccent bg-hero">
      <AppText variant="labelStrong" color="heroAccent" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

function SlotLabel({ position, stone, state }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const textProps = { maxFontSizeMultiplier: CONSTRAINED_FONT_SCALE, className: 'text-center' };
  const isNameVisible = stone !== undefined && state !== 'revealing';

  return (
    <View className="mt-2 min-h-[41px] w-full">
      <AppText variant="overline" color="heroAccent" {...textProps}>
        {position.label[language]}
      </AppText>
      {state === 'faceDown' && (
        <AppText variant="prompt" color="onHeroMuted" {...textProps}>
          {t('runes.tapToTurn')}
        </AppText>
      )}
      {isNameVisible && (
        <AppText variant="content" color="onHero" {...textProps}>
          {getRune(stone.runeId).names[language]}
        </AppText>
      )}
      {isNameVisible && stone.reversed && (
        <AppText variant="caption" color="onHeroMuted" {...textProps}>
          {t('runes.reversed')}
        </AppText>
      )}
    </View>
  );
}
