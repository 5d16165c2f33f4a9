import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { useStoneLabels } from '@/components/runes/useStoneLabels';
import type { PositionedStone } from '@/domain/comparison';
import { useLanguage } from '@/i18n/useLanguage';

import { ComparedStone } from './ComparedStone';

type Props = {
  stone: PositionedStone;
  isShared: boolean;
};

export function StoneListItem({ stone, isShared }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getStoneName, describePosition } = useStoneLabels();
  const description = describePosition(stone.position, stone);

  return (
    <View
      accessible
      role="img"
      aria-label={isShared ? `${description}, ${t('compare.shared.mark')}` : description}
      className={`-mx-1.5 flex-row items-center gap-2.5 rounded-xl p-1.5 ${isShared ? 'bg-accentContainer' : ''}`}
    >
      <ComparedStone stone={stone} width={28} isShared={isShared} />
      <View className="flex-1">
        <AppText variant="label" color="textMuted" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
          {stone.position.label[language]}
        </AppText>
        <AppText variant="tileTitle" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
          {getStoneName(stone)}
        </AppText>
      </View>
    </View>
  );
}
