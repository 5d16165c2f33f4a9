import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PremiumNotice } from '@/components/PremiumNotice';
import { RuneStone } from '@/components/runes/RuneStone';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';
import { EmptyState } from '@/components/states/EmptyState';
import { getPractice } from '@/content/practiceCatalog';
import { getRune } from '@/content/runeCatalog';
import type { PracticeProgress } from '@/domain/practice';
import { isAnswerEditable } from '@/domain/practiceProgress';
import { useLanguage } from '@/i18n/useLanguage';
import { usePremiumAccess } from '@/state/premiumAccess';

import { AnswerField } from './AnswerField';
import { PracticeActions } from './PracticeActions';
import { PracticeCover } from './PracticeCover';
import { getPracticeStep } from './practiceSteps';
import { useStatusText } from './useStatusText';

type Props = {
  progress: PracticeProgress;
  footer?: ReactNode;
  onRestarted: () => void;
};

/** All the answers of a practice. They can be edited and deleted with or without Premium. */
export function AnswersPage({ progress, footer, onRestarted }: Props): ReactNode {
  const { t } = useTranslation();
  const hasPremium = usePremiumAccess();
  const statusText = useStatusText(progress);
  const { practiceId, completed } = progress;
  const stepIndexes = [...getPractice(practiceId).steps.keys()].filter((stepIndex) =>
    isAnswerEditable(progress, stepIndex),
  );

  return (
    <Screen header={<ScreenHeader leaveIcon="close" />} footer={footer}>
      <PracticeCover practiceId={practiceId} overline={statusText} />
      {!hasPremium && (
        <PremiumNotice
          title={completed ? t('practice.lapsed.restartTitle') : t('practice.lapsed.continueTitle')}
          message={t('practice.lapsed.message')}
        />
      )}
      {stepIndexes.length === 0 ? (
        <EmptyState
          runeId={null}
          title={t('practice.answers.empty.title')}
          message={t('practice.answers.empty.message')}
        />
      ) : (
        <Section title={t('practice.answers.title')}>
          {stepIndexes.map((stepIndex) => (
            <AnswerCard key={stepIndex} progress={progress} stepIndex={stepIndex} />
          ))}
        </Section>
      )}
      <PracticeActions practiceId={practiceId} onRestarted={onRestarted} />
    </Screen>
  );
}

type AnswerCardProps = {
  progress: PracticeProgress;
  stepIndex: number;
};

function AnswerCard({ progress, stepIndex }: AnswerCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { runeId, title } = getPracticeStep(progress.practiceId, stepIndex);
  const runeName = getRune(runeId).names[language];

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <RuneStone runeId={runeId} width={34} />
        <View className="flex-1">
          <AppText variant="overline" color="textMuted">
            {t('practice.stepRune', { stepNumber: stepIndex + 1, name: runeName })}
          </AppText>
          <AppText role="heading" variant="cardTitle">
            {title[language]}
          </AppText>
        </View>
      </View>
      <AnswerField progress={progress} stepIndex={stepIndex} />
    </Card>
  );
}
