import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RuneStone } from '@/components/runes/RuneStone';
import type { RuneId } from '@/domain/rune';

import { useIsRowLayout } from './useIsRowLayout';

type Props = {
  runeId: RuneId;
  overline: string;
  title: string;
  /** Rendered below the title. */
  children: ReactNode;
};

export function PracticeHero({ runeId, overline, title, children }: Props): ReactNode {
  const isRowLayout = useIsRowLayout();

  return (
    <Card
      variant="hero"
      className={`gap-4 px-5 py-5 ${isRowLayout ? 'flex-row items-center' : ''}`}
    >
      <RuneStone runeId={runeId} width={68} />
      <View className={`gap-1 ${isRowLayout ? 'flex-1' : ''}`}>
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
