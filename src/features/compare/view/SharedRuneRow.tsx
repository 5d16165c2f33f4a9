import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RuneStone } from '@/components/runes/RuneStone';
import { getRune } from '@/content/runeCatalog';
import type { PositionedStone, SharedRune } from '@/domain/comparison';
import { getOrientation } from '@/domain/rune';
import { useLanguage } from '@/i18n/useLanguage';

type Props = {
  sharedRune: SharedRune;
};

function getChangeKind(sharedRune: SharedRune): 'none' | 'position' | 'orientation' | 'both' {
  if (sharedRune.hasPositionChanged) return sharedRune.hasOrientationChanged ? 'both' : 'position';
  return sharedRune.hasOrientationChanged ? 'orientation' : 'none';
}

/** The position and orientation of one rune in each of the two readings. */
export function SharedRuneRow({ sharedRune }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { runeId, earlierStone, laterStone } = sharedRune;
  const changeKind = getChangeKind(sharedRune);

  return (
    <View accessible className="gap-2 px-3 py-3.5">
      <View className="items-center">
        <AppText variant="cardTitle">{getRune(runeId).names[language]}</AppText>
        <AppText variant="captionStrong" color="accent" className="text-center">
          {t(`compare.shared.changes.${changeKind}`)}
        </AppText>
      </View>
      <View className="flex-row items-center gap-1">
        <StonePlacement stone={earlierStone} textClass="pr-1 text-right" />
        <RuneStone runeId={runeId} reversed={earlierStone.reversed} width={32} />
        <Icon name={changeKind === 'none' ? 'equal' : 'arrow-right'} size={16} />
        <RuneStone runeId={runeId} reversed={laterStone.reversed} width={32} />
        <StonePlacement stone={laterStone} textClass="pl-1" />
      </View>
    </View>
  );
}

function StonePlacement({
  stone,
  textClass,
}: {
  stone: PositionedStone;
  textClass: string;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const textProps = { maxFontSizeMultiplier: CONSTRAINED_FONT_SCALE, className: textClass };

  return (
    <View className="flex-1">
      <AppText variant="caption" {...textProps}>
        {stone.position.label[language]}
      </AppText>
      <AppText variant="label" color="textMuted" {...textProps}>
        {t(`runes.orientations.${getOrientation(stone)}`)}
      </AppText>
    </View>
  );
}
