import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { openRune } from '@/components/navigation';
import { RuneStone } from '@/components/runes/RuneStone';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { useFontRelativeWidth } from '@/components/useContentWidth';
import type { Rune } from '@/content/schemas';
import type { AettNumber } from '@/domain/rune';
import { useLanguage } from '@/i18n/useLanguage';

/** The content width that fits the longest keyword in four columns, at a font scale of 1. */
const MIN_WIDTH_FOR_FOUR_COLUMNS = 288;

type Props = {
  aett: AettNumber;
  runes: readonly Rune[];
};

export function AettSection({ aett, runes }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const columnClass = useFontRelativeWidth() >= MIN_WIDTH_FOR_FOUR_COLUMNS ? 'w-1/4' : 'w-1/2';

  if (runes.length === 0) return null;
  return (
    <Section title={t(`runes.aetts.aett${aett}`)} detail={t(`library.aettRanges.aett${aett}`)}>
      <View className="-m-1 flex-row flex-wrap pb-1">
        {runes.map(({ id, names, keywords: [keyword] }) => (
          <View key={id} className={`p-1 ${columnClass}`}>
            <Touchable
              label={`${names[language]}, ${keyword[language]}`}
              onPress={() => openRune(id)}
              className={`grow items-center pb-2 pt-3 ${CARD_CLASSES.surface}`}
            >
              <RuneStone runeId={id} width={42} />
              <AppText variant="tileTitle" className="mt-1">
                {names[language]}
              </AppText>
              <AppText variant="label" color="textMuted" className="text-center">
                {keyword[language]}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Section>
  );
}
