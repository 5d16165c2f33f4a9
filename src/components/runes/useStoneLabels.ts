import { useTranslation } from 'react-i18next';

import { getRune } from '@/content/runeCatalog';
import type { OrientedRune } from '@/domain/rune';
import type { SpreadPosition } from '@/domain/spread';
import { useLanguage } from '@/i18n/useLanguage';

type StoneLabels = {
  /** Returns "Laguz" or "Laguz reversed". */
  getStoneName: (stone: OrientedRune) => string;
  /** Returns "Position 2, Challenge, Fehu, reversed", for a screen reader. */
  describePosition: (position: SpreadPosition, stone: OrientedRune | undefined) => string;
};

export function useStoneLabels(): StoneLabels {
  const { t } = useTranslation();
  const language = useLanguage();

  function getStoneName({ runeId, reversed }: OrientedRune): string {
    const name = getRune(runeId).names[language];
    return reversed ? t('runes.reversedName', { name }) : name;
  }

  function describePosition(position: SpreadPosition, stone: OrientedRune | undefined): string {
    const parts = [
      t('runes.positionNumber', { number: position.index + 1 }),
      position.label[language],
      stone === undefined ? t('runes.emptyPosition') : getRune(stone.runeId).names[language],
    ];
    if (stone?.reversed) parts.push(t('runes.reversed'));
    return parts.join(', ');
  }

  return { getStoneName, describePosition };
}
