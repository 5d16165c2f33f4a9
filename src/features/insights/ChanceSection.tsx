import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import type { ChanceFrequency } from '@/domain/chanceFrequency';

import { useNumberFormatter } from './useNumberFormatter';

type Props = {
  frequency: ChanceFrequency;
};

export function ChanceSection({ frequency }: Props): ReactNode {
  const { t } = useTranslation();
  const formatNumber = useNumberFormatter();
  const { meanCount, minUsualCount, maxUsualCount } = frequency;
  const range = t('insights.chance.range', { minUsualCount, maxUsualCount });

  return (
    <Section title={t('insights.chance.title')}>
      <Card className="gap-3">
        <View className="flex-row flex-wrap gap-2">
          <Statistic label={t('insights.chance.mean')} value={formatNumber(meanCount)} />
          <Statistic label={t('insights.chance.usualRange')} value={range} />
        </View>
        <AppText>{t('insights.chance.explanation', { range })}</AppText>
        <AppText variant="prompt" color="accent">
          {t('insights.chance.disclaimer')}
        </AppText>
      </Card>
    </Section>
  );
}

function Statistic({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="min-w-[48%] grow rounded-xl bg-surfaceMuted px-3 py-2.5">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="headline">{value}</AppText>
    </View>
  );
}
