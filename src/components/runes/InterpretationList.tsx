import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSpread } from '@/content/spreadCatalog';
import type { Reading, Stone } from '@/domain/reading';

import { AppText } from '../AppText';
import { Section } from '../Section';
import { InterpretationCard } from './InterpretationCard';

type Props = {
  reading: Reading;
  renderCardFooter?: (stone: Stone) => ReactNode;
};

export function InterpretationList({ reading, renderCardFooter }: Props): ReactNode {
  const { t } = useTranslation();
  const spread = getSpread(reading.spreadId);

  return (
    <Section
      title={t('runes.stones', { count: spread.positionCount })}
      detail={t('common.origins.modern')}
    >
      {reading.stones.map((stone) => (
        <InterpretationCard key={stone.positionIndex} spread={spread} stone={stone}>
          {renderCardFooter?.(stone)}
        </InterpretationCard>
      ))}
      <AppText variant="caption" color="textMuted" className="px-1">
        {t('runes.disclaimer')}
      </AppText>
    </Section>
  );
}
