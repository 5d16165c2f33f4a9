import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listRunes } from '@/content/runeCatalog';
import type { RuneId } from '@/domain/rune';
import { useLanguage } from '@/i18n/useLanguage';

import { AppText, type TextColor } from '../AppText';
import { Touchable } from '../Touchable';
import { useFontRelativeWidth } from '../useContentWidth';
import { RuneGlyph } from './RuneGlyph';

/** The content width that fits the longest rune name in six columns, at a font scale of 1. */
const MIN_WIDTH_FOR_SIX_COLUMNS = 320;

const TILE_STATES = {
  available: { className: 'border-border bg-surface', color: 'text' },
  selected: { className: 'border-primary bg-primary', color: 'onPrimary' },
  used: { className: 'border-dashed border-border', color: 'textMuted' },
} satisfies Record<string, { className: string; color: TextColor }>;

type Props = {
  selectedRuneId: RuneId | null;
  /** These runes are dimmed, and still call `onSelect`. */
  usedRuneIds?: readonly RuneId[];
  onSelect: (runeId: RuneId) => void;
};

/** A grid of the 24 runes, of which one can be selected. */
export function RunePicker({ selectedRuneId, usedRuneIds = [], onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const columnClass = useFontRelativeWidth() >= MIN_WIDTH_FOR_SIX_COLUMNS ? 'w-[16.66%]' : 'w-1/4';

  function getTileState(runeId: RuneId): keyof typeof TILE_STATES {
    if (runeId === selectedRuneId) return 'selected';
    return usedRuneIds.includes(runeId) ? 'used' : 'available';
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('runes.pickerLabel')}
      className="-m-0.5 flex-row flex-wrap"
    >
      {listRunes().map(({ id, names }) => {
        const state = getTileState(id);
        const { className, color } = TILE_STATES[state];
        return (
          <View key={id} className={`p-0.5 ${columnClass}`}>
            <Touchable
              role="radio"
              label={
                state === 'used' ? t('runes.usedName', { name: names[language] }) : names[language]
              }
              aria-checked={state === 'selected'}
              onPress={() => onSelect(id)}
              className={`items-center gap-1.5 rounded-xl border pb-1.5 pt-2.5 ${className}`}
            >
              <View className={state === 'used' ? 'opacity-40' : ''}>
                <RuneGlyph runeId={id} height={30} color={color} />
              </View>
              <AppText variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {names[language]}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
