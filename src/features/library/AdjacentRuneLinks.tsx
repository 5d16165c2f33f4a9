import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RuneGlyph } from '@/components/runes/RuneGlyph';
import { Touchable } from '@/components/Touchable';
import { getRune } from '@/content/runeCatalog';
import { RUNE_IDS, type RuneId } from '@/domain/rune';
import { useLanguage } from '@/i18n/useLanguage';

const DIRECTIONS = [
  { id: 'previous', indexOffset: -1, icon: 'arrow-left', className: 'flex-row' },
  { id: 'next', indexOffset: 1, icon: 'arrow-right', className: 'flex-row-reverse' },
] as const;

type Props = {
  runeId: RuneId;
};

export function AdjacentRuneLinks({ runeId }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View className="flex-row gap-1.5 pr-2.5">
      {DIRECTIONS.map(({ id, indexOffset, icon, className }) => {
        const adjacentRuneId = RUNE_IDS[RUNE_IDS.indexOf(runeId) + indexOffset];
        if (adjacentRuneId === undefined) return null;
        return (
          <Touchable
            key={id}
            label={t(`library.rune.${id}`, { name: getRune(adjacentRuneId).names[language] })}
            onPress={() => router.setParams({ runeId: adjacentRuneId })}
            className="py-1"
          >
            <View
              className={`h-9 items-center gap-1.5 rounded-full border border-border px-3 ${className}`}
            >
              <Icon name={icon} size={16} />
              <RuneGlyph runeId={adjacentRuneId} height={18} color="accent" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
