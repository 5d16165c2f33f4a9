import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RuneStone } from '@/components/runes/RuneStone';
import type { RuneId } from '@/domain/rune';

type Props = {
  /** The decorative stone between two face-down stones. */
  runeId: RuneId;
  overline: string;
  title: string;
  message: string;
};

export function ReviewHero({ runeId, overline, title, message }: Props): ReactNode {
  return (
    <Card variant="hero" className="items-center gap-0.5 py-6">
      <View className="mb-3 flex-row items-center gap-3">
        <RuneStone runeId={null} width={44} />
        <RuneStone runeId={runeId} width={62} />
        <RuneStone runeId={null} width={44} />
      </View>
      <AppText variant="overline" color="heroAccent" className="text-center">
        {overline}
      </AppText>
      <AppText role="heading" variant="headline" color="onHero" className="text-center">
        {title}
      </AppText>
      <AppText color="onHeroMuted" className="text-center">
        {message}
      </AppText>
    </Card>
  );
}
