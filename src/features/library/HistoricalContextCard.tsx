import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { OriginLabel } from '@/components/OriginLabel';
import { Touchable } from '@/components/Touchable';
import type { Rune } from '@/content/schemas';
import { useLanguage } from '@/i18n/useLanguage';

import { RuneSources } from './RuneSources';

type Props = {
  rune: Rune;
};

export function HistoricalContextCard({ rune }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [areSourcesVisible, setAreSourcesVisible] = useState(false);

  return (
    <Card variant="historical" className="gap-2.5">
      <OriginLabel origin="historical" />
      <View>
        <AppText variant="bodyStrong">
          {t('library.rune.nameMeaning', {
            name: rune.reconstructedName,
            meaning: rune.nameMeaning[language],
          })}
        </AppText>
        <AppText variant="caption" color="onHistorical">
          {t(`library.rune.certainties.${rune.nameCertainty}`)}
        </AppText>
      </View>
      <AppText variant="content">{rune.historyText[language]}</AppText>
      <Touchable
        label={t('library.rune.sources')}
        aria-expanded={areSourcesVisible}
        onPress={() => setAreSourcesVisible(!areSourcesVisible)}
        className="-my-2 min-h-11 flex-row items-center gap-2"
      >
        <AppText variant="bodyStrong" color="onHistorical" className="flex-1">
          {t('library.rune.sources')}
        </AppText>
        <Icon name={areSourcesVisible ? 'chevron-up' : 'chevron-down'} color="onHistorical" />
      </Touchable>
      {areSourcesVisible && <RuneSources rune={rune} />}
    </Card>
  );
}
