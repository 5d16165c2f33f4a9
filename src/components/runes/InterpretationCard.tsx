import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getInterpretation } from '@/content/interpretationCatalog';
import type { Stone } from '@/domain/reading';
import { getPosition, type Spread } from '@/domain/spread';
import { useLanguage } from '@/i18n/useLanguage';
import { useRuneNotes } from '@/state/useRuneNotes';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { OriginLabel } from '../OriginLabel';
import { Touchable } from '../Touchable';
import { RuneStone } from './RuneStone';
import { useStoneLabels } from './useStoneLabels';
import { openRune } from '../navigation';

type Props = {
  spread: Spread;
  stone: Stone;
  /** Rendered at the end of the card. */
  children?: ReactNode;
};

/** One stone with its position, interpretation and prompt, and the user's meaning for its rune. */
export function InterpretationCard({ spread, stone, children }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getStoneName, describePosition } = useStoneLabels();
  const runeNote = useRuneNotes().data?.find(({ runeId }) => runeId === stone.runeId);
  const position = getPosition(spread, stone.positionIndex);
  const { text, prompt } = getInterpretation(stone, position.positionTheme);

  return (
    <Card className="gap-2.5">
      <Touchable
        role="link"
        label={describePosition(position, stone)}
        accessibilityHint={t('runes.openHint')}
        onPress={() => openRune(stone.runeId)}
        className="min-h-11 flex-row items-center gap-3"
      >
        <RuneStone runeId={stone.runeId} reversed={stone.reversed} width={38} />
        <View className="flex-1">
          <AppText variant="overline" color="accent">
            {position.index + 1} · {position.label[language]}
          </AppText>
          <AppText variant="cardTitle">{getStoneName(stone)}</AppText>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <AppText variant="caption" color="textMuted">
        {position.meaning[language]}
      </AppText>
      <AppText variant="content">{text[language]}</AppText>
      {prompt !== null && (
        <AppText variant="prompt" color="accent">
          {prompt[language]}
        </AppText>
      )}
      {runeNote !== undefined && (
        <View className="gap-1 rounded-xl bg-surfaceMuted p-3">
          <OriginLabel origin="personal" />
          <AppText variant="content">{runeNote.text}</AppText>
        </View>
      )}
      {children}
    </Card>
  );
}
