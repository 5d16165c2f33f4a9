import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { RuneStone } from '@/components/runes/RuneStone';
import { Touchable } from '@/components/Touchable';
import type { CastMode } from '@/domain/reading';

import { useRemainingDrawsText } from './useRemainingDrawsText';

const STYLES_BY_MODE = {
  digital: {
    cardClass: CARD_CLASSES.hero,
    colors: { overline: 'heroAccent', title: 'onHero', description: 'onHeroMuted' },
    runeIds: [null, null, null],
  },
  physical: {
    cardClass: 'rounded-hero border border-border bg-surface',
    colors: { overline: 'accent', title: 'text', description: 'textMuted' },
    runeIds: ['fehu', 'raidho', 'dagaz'],
  },
} as const;

const STONE_TILT_DEGREES = 14;

type Props = {
  mode: CastMode;
  onPress: () => void;
};

export function ModeCard({ mode, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const remainingDrawsText = useRemainingDrawsText();
  const { cardClass, colors, runeIds } = STYLES_BY_MODE[mode];
  const title = t(`cast.mode.${mode}.title`);
  const description = t(`cast.mode.${mode}.description`);
  const drawLimitText =
    mode === 'digital' && remainingDrawsText !== null
      ? remainingDrawsText
      : t('cast.mode.unlimited');

  return (
    <Touchable
      label={`${title}, ${drawLimitText}. ${description}`}
      onPress={onPress}
      className={`grow items-center justify-center gap-0.5 p-4 ${cardClass}`}
    >
      <View className="mb-3 flex-row items-end gap-2">
        {runeIds.map((runeId, index) => (
          <View
            key={index}
            style={{ transform: [{ rotate: `${(index - 1) * STONE_TILT_DEGREES}deg` }] }}
          >
            <RuneStone runeId={runeId} width={index === 1 ? 54 : 42} />
          </View>
        ))}
      </View>
      <AppText variant="overline" color={colors.overline} className="text-center">
        {drawLimitText}
      </AppText>
      <AppText variant="headline" color={colors.title} className="text-center">
        {title}
      </AppText>
      <AppText color={colors.description} className="max-w-[300px] text-center">
        {description}
      </AppText>
    </Touchable>
  );
}
