import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EnterTransition } from '@/components/EnterTransition';
import { IconButton } from '@/components/IconButton';
import { FlowHeader } from '@/components/screen/FlowHeader';
import { Screen } from '@/components/screen/Screen';
import { StepProgress } from '@/components/StepProgress';
import { useHaptics } from '@/components/useHaptics';
import { getPractice } from '@/content/practiceCatalog';
import { completePracticeStep } from '@/db/practiceRepository';
import { PRACTICE_STEP_COUNT, type PracticeProgress } from '@/domain/practice';
import { isLastStep } from '@/domain/practiceProgress';
import { useLanguage } from '@/i18n/useLanguage';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { usePremiumAction } from '@/state/usePremiumAction';

import { AnswerField } from './AnswerField';
import { getAnswerFieldKey } from './practiceSteps';
import { StepContent } from './StepContent';
import { useIsEntering } from './useIsEntering';

type Props = {
  progress: PracticeProgress;
  stepIndex: number;
  onSelectStep: (stepIndex: number) => void;
  onShowAnswers: () => void;
};

export function StepPage({ progress, stepIndex, onSelectStep, onShowAnswers }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runtime = useRuntime();
  const playHaptic = useHaptics();
  // The second tap of a double tap on the previous page would otherwise complete this step.
  const isEntering = useIsEntering();
  const { practiceId } = progress;

  const completeStep = usePremiumAction(async () => {
    const isAnswerSaved = await runtime.autosaveQueue.flushSave(
      getAnswerFieldKey(practiceId, stepIndex),
    );
    // The field shows its own error, with Retry.
    if (!isAnswerSaved) return;

    await commitWrite(runtime, (executor, context) =>
      completePracticeStep(executor, { practiceId, stepIndex }, context),
    );
    if (isLastStep(stepIndex)) playHaptic('success');
    else onSelectStep(stepIndex + 1);
  });

  const header = (
    <FlowHeader
      title={getPractice(practiceId).names[language]}
      actions={
        <IconButton
          icon="notebook-outline"
          iconSize={22}
          label={t('practice.answers.title')}
          onPress={onShowAnswers}
        />
      }
      progress={<StepProgress stepNumber={stepIndex + 1} stepCount={PRACTICE_STEP_COUNT} />}
    />
  );

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      {stepIndex > 0 && (
        <Button
          variant="tonal"
          label={t('practice.step.previous')}
          onPress={() => onSelectStep(stepIndex - 1)}
          className="grow"
        />
      )}
      <Button
        label={isLastStep(stepIndex) ? t('practice.step.finish') : t('practice.step.next')}
        isDisabled={isEntering}
        onPress={completeStep.run}
        className="grow-[3]"
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer} footerAvoidsKeyboard>
      <EnterTransition slideDistance={12}>
        <View className="gap-3">
          <StepContent practiceId={practiceId} stepIndex={stepIndex} />
          <Card className="gap-2.5">
            <AnswerField progress={progress} stepIndex={stepIndex} minLineCount={4} />
          </Card>
        </View>
      </EnterTransition>
    </Screen>
  );
}
