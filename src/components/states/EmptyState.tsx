import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RuneId } from '@/domain/rune';

import { AppText } from '../AppText';
import { Button, type ButtonAction } from '../Button';
import { RuneStone } from '../runes/RuneStone';

type Props = {
  /** Null shows a face-down stone. */
  runeId: RuneId | null;
  title: string;
  message: string;
  action?: ButtonAction;
};

export function EmptyState({ runeId, title, message, action }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <View className="mb-3 h-32 w-32 items-center justify-center rounded-full bg-hero pt-1">
        <RuneStone runeId={runeId} width={64} />
      </View>
      <AppText role="heading" variant="section" className="text-center">
        {title}
      </AppText>
      <AppText color="textMuted" className="max-w-[340px] text-center">
        {message}
      </AppText>
      {action !== undefined && <Button {...action} className="mt-4 min-w-40" />}
    </View>
  );
}
