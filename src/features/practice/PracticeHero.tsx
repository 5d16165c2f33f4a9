import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RuneStone } from '@/components/runes/RuneStone';
import { useContentWidth } from '@/components/useContentWidth';
import type { RuneId } from '@/domain/rune';

/** The content width that fits the longest title word beside the stone, at a font scale of 1. */
const MIN_WIDTH_FOR_ROW = 288;

type Props = {
  runeId: RuneId;
  overline: string;
  title: string;
  /** Rendered below the title. */
  children: ReactNode;
};

export function PracticeHero({ runeId, overline, title, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isRow = useContentWidth() / fontScale >= MIN_WIDTH_FOR_ROW;

  return (
    <Card variant="hero" className={`gap-4 px-5 py-5 ${isRow ? 'flex-row items-center' : ''}`}>
      <RuneStone runeId={runeId} width={68} />
      <View className={`gap-1 ${isRow ? 'flex-1' : ''}`}>
        <AppText variant="overline" color="heroAccent">
          {overline}
        </AppText>
        <AppText role="heading" variant="headline" color="onHero">
          {title}
        </AppText>
        {children}
      </View>
    </Card>
  );
}
