import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { RuneStone } from '@/components/runes/RuneStone';
import type { Rune } from '@/content/schemas';
import { useLanguage } from '@/i18n/useLanguage';

type Props = {
  rune: Rune;
};

export function RuneHeading({ rune }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View className="mb-1 gap-3">
      <View className="flex-row items-center gap-5">
        <RuneStone runeId={rune.id} width={96} />
        <View className="flex-1">
          <AppText variant="overline" color="accent">
            {t(`runes.aetts.aett${rune.aett}`)} · {t('library.rune.order', { order: rune.order })}
          </AppText>
          <AppText role="heading" variant="title">
            {rune.names[language]}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('library.rune.sound', { sound: rune.sound[language] })}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {rune.keywords.map((keyword) => (
          <Badge key={keyword.en} label={keyword[language]} />
        ))}
      </View>
    </View>
  );
}
