import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OriginLabel } from '@/components/OriginLabel';
import { PremiumNotice } from '@/components/PremiumNotice';
import { RuneStone } from '@/components/runes/RuneStone';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';
import { getPractice } from '@/content/practiceCatalog';
import { getRune } from '@/content/runeCatalog';
import { startPractice } from '@/db/practiceRepository';
import type { PracticeId } from '@/domain/practice';
import { useLanguage } from '@/i18n/useLanguage';
import { commitWrite } from '@/state/databaseWrites';
import { usePremiumAccess } from '@/state/premiumAccess';
import { useRuntime } from '@/state/runtimeContext';
import { usePremiumAction } from '@/state/usePremiumAction';

import { PracticeCover } from './PracticeCover';

type Props = {
  practiceId: PracticeId;
};

/** Presents a practice that has not been started. It shows the titles of the steps, not their text. */
export function PracticeOverview({ practiceId }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runtime = useRuntime();
  const hasPremium = usePremiumAccess();
  const { introduction, steps } = getPractice(practiceId);

  const beginPractice = usePremiumAction(() =>
    commitWrite(runtime, (executor, context) => startPractice(executor, practiceId, context)),
  );

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        hasPremium && <Button label={t('practice.overview.begin')} onPress={beginPractice.run} />
      }
    >
      <PracticeCover practiceId={practiceId} overline={t('practice.overview.overline')} />
      {!hasPremium && (
        <PremiumNotice title={t('practice.locked.title')} message={t('practice.locked.message')} />
      )}
      <Card className="gap-2.5">
        <OriginLabel origin="modern" />
        <AppText variant="content">{introduction[language]}</AppText>
      </Card>
      <Section title={t('practice.overview.steps')}>
        <ListGroup>
          {steps.map(({ runeId, title }, stepIndex) => (
            <ListRow
              key={stepIndex}
              leading={<RuneStone runeId={runeId} width={32} />}
              title={title[language]}
              titleVariant="content"
              subtitle={t('practice.stepRune', {
                stepNumber: stepIndex + 1,
                name: getRune(runeId).names[language],
              })}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
