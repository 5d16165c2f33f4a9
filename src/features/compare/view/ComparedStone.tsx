import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RuneStone } from '@/components/runes/RuneStone';
import type { OrientedRune } from '@/domain/rune';

import { SharedMark } from './SharedMark';

/** A point on the stone's outline that is clear of its glyph at every size. */
const MARK_CENTER = { left: '88%', top: '10%' } as const;

type Props = {
  stone: OrientedRune;
  width: number;
  isShared: boolean;
};

/** A stone that is marked when its rune is in both readings. */
export function ComparedStone({ stone, width, isShared }: Props): ReactNode {
  return (
    <View>
      <RuneStone runeId={stone.runeId} reversed={stone.reversed} width={width} />
      {isShared && (
        <View className="absolute -ml-2 -mt-2" style={MARK_CENTER}>
          <SharedMark />
        </View>
      )}
    </View>
  );
}
