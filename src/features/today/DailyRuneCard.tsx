import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { openRune } from '@/components/navigation';
import { RuneRing } from '@/components/runes/RuneRing';
import { useStoneLabels } from '@/components/runes/useStoneLabels';
import { getDailyReflection, getRune } from '@/content/runeCatalog';
import type { DailyRune } from '@/domain/dailyRune';
import { useLanguage } from '@/i18n/useLanguage';

const MAX_RING_DIAMETER = 224;
const RING_TO_WINDOW_HEIGHT_RATIO = 0.26;

type Props = {
  dailyRune: DailyRune;
};

export function DailyRuneCard({ dailyRune }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getStoneName } = useStoneLabels();
  const { height } = useWindowDimensions();
  const { runeId, reversed } = dailyRune;
  const [keyword] = getRune(runeId).keywords;

  return (
    <Card variant="hero" className="items-center py-5">
      <RuneRing
        runeId={runeId}
        reversed={reversed}
        diameter={Math.min(MAX_RING_DIAMETER, height * RING_TO_WINDOW_HEIGHT_RATIO)}
      />
      <AppText variant="overline" color="heroAccent" className="mt-3.5 text-center">
        {t('today.dailyRune')} · {keyword[language]}
      </AppText>
      <AppText role="heading" variant="title" color="onHero" className="text-center">
        {getStoneName(dailyRune)}
      </AppText>
      <AppText variant="prompt" color="onHero" className="max-w-[420px] px-2 text-center">
        {getDailyReflection(dailyRune)[language]}
      </AppText>
      <Button
        variant="onHero"
        label={t('today.openRune')}
        onPress={() => openRune(runeId)}
        className="mt-3.5"
      />
    </Card>
  );
}
