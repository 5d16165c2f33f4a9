import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { RecordScreen } from '@/components/screen/RecordScreen';
import { isPracticeId, type PracticeProgress } from '@/domain/practice';
import { usePremiumAccess } from '@/state/premiumAccess';

import { AnswersPage } from './AnswersPage';
import { PracticeOverview } from './PracticeOverview';
import { StepPage } from './StepPage';
import { usePracticeProgressList } from './usePracticeProgressList';

export function PracticeScreen(): ReactNode {
  const { practiceId } = useLocalSearchParams();
  const progressQuery = usePracticeProgressList();
  if (!isPracticeId(practiceId)) return <NotFoundScreen />;

  return (
    <RecordScreen query={progressQuery}>
      {(progressList) => {
        const progress = progressList.find((entry) => entry.practiceId === practiceId);
        if (progress === undefined) return <PracticeOverview practiceId={practiceId} />;
        return <StartedPractice key={practiceId} progress={progress} />;
      }}
    </RecordScreen>
  );
}

function StartedPractice({ progress }: { progress: PracticeProgress }): ReactNode {
  const { t } = useTranslation();
  const hasPremium = usePremiumAccess();
  // Going back changes only this index. The stored `currentStep` stays the furthest step reached.
  const [stepIndex, setStepIndex] = useState(progress.currentStep);
  const [isShowingAnswers, setIsShowingAnswers] = useState(false);
  const canContinue = hasPremium && !progress.completed;

  function showStep(nextStepIndex: number): void {
    setStepIndex(nextStepIndex);
    setIsShowingAnswers(false);
  }

  if (canContinue && !isShowingAnswers) {
    return (
      // The key resets the scroll position for each step.
      <StepPage
        key={stepIndex}
        progress={progress}
        stepIndex={stepIndex}
        onSelectStep={showStep}
        onShowAnswers={() => setIsShowingAnswers(true)}
      />
    );
  }
  return (
    <AnswersPage
      progress={progress}
      onRestarted={() => showStep(0)}
      footer={
        canContinue && (
          <Button
            label={t('practice.answers.backToStep', { stepNumber: stepIndex + 1 })}
            onPress={() => showStep(stepIndex)}
          />
        )
      }
    />
  );
}
