import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { OriginLabel } from '@/components/OriginLabel';
import { RuneStone } from '@/components/runes/RuneStone';
import type { Rune } from '@/content/schemas';
import { useLanguage } from '@/i18n/useLanguage';

type Props = {
  rune: Rune;
};

export function ModernReflectionCard({ rune }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Card className="gap-2.5">
      <OriginLabel origin="modern" />
      <AppText variant="content">{rune.modernText[language]}</AppText>
      <View className="gap-1.5 border-t border-border pt-3">
        {rune.reversedText === null ? (
          <AppText variant="caption" color="textMuted">
            {t('runes.notReversible', { name: rune.names[language] })}
          </AppText>
        ) : (
          <>
            <View className="flex-row items-center gap-3">
              <RuneStone runeId={rune.id} reversed width={30} />
              <AppText role="heading" variant="bodyStrong">
                {t('runes.orientations.reversed')}
              </AppText>
            </View>
            <AppText variant="content">{rune.reversedText[language]}</AppText>
          </>
        )}
      </View>
    </Card>
  );
}
