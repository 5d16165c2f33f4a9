import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { getPractice } from '@/content/practiceCatalog';
import type { PracticeId } from '@/domain/practice';
import { useLanguage } from '@/i18n/useLanguage';

import { PracticeHero } from './PracticeHero';
import { getCoverRuneId } from './practiceSteps';

type Props = {
  practiceId: PracticeId;
  overline: string;
};

/** The hero card with the name and summary of a practice. */
export function PracticeCover({ practiceId, overline }: Props): ReactNode {
  const language = useLanguage();
  const { names, summary } = getPractice(practiceId);

  return (
    <PracticeHero runeId={getCoverRuneId(practiceId)} overline={overline} title={names[language]}>
      <AppText variant="caption" color="onHeroMuted">
        {summary[language]}
      </AppText>
    </PracticeHero>
  );
}
