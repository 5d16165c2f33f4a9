import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { openRune } from '@/components/navigation';
import { RuneStone } from '@/components/runes/RuneStone';
import { useStoneLabels } from '@/components/runes/useStoneLabels';
import { Touchable } from '@/components/Touchable';
import { getRune } from '@/content/runeCatalog';
import type { DailyRune } from '@/domain/dailyRune';
import { useLanguage } from '@/i18n/useLanguage';

type Props = {
  dailyRune: DailyRune;
};

export function DailyRuneLink({ dailyRune }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const stoneName = useStoneLabels().getStoneName(dailyRune);
  const { runeId, reversed } = dailyRune;
  const [keyword] = getRune(runeId).keywords;

  return (
    <Touchable
      role="link"
      label={`${t('history.dailyRune')}, ${stoneName}`}
      accessibilityHint={t('runes.openHint')}
      onPress={() => openRune(runeId)}
      className={`flex-row items-center gap-3.5 px-4 py-3.5 ${CARD_CLASSES.hero}`}
    >
      <RuneStone runeId={runeId} reversed={reversed} width={40} />
      <View className="flex-1">
        <AppText variant="overline" color="heroAccent">
          {t('history.dailyRune')} · {keyword[language]}
        </AppText>
        <AppText variant="section" color="onHero">
          {stoneName}
        </AppText>
      </View>
      <Icon name="chevron-right" color="onHeroMuted" />
    </Touchable>
  );
}
