import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Stone } from '@/domain/reading';

import { RuneStone } from './RuneStone';

type Props = {
  stones: readonly Stone[];
};

/** The stones of a reading in one line, for a card. */
export function StoneRow({ stones }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {stones.map(({ positionIndex, runeId, reversed }) => (
        <RuneStone key={positionIndex} runeId={runeId} reversed={reversed} width={30} />
      ))}
    </View>
  );
}
