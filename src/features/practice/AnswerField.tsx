import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { AutosaveField } from '@/components/fields/AutosaveField';
import { savePracticeAnswer } from '@/db/practiceRepository';
import type { PracticeProgress } from '@/domain/practice';
import { getStepAnswer } from '@/domain/practiceProgress';
import { useLanguage } from '@/i18n/useLanguage';

import { getAnswerFieldKey, getPracticeStep } from './practiceSteps';

type Props = {
  progress: PracticeProgress;
  stepIndex: number;
  minLineCount?: number;
};

/** The question of a step, and the field that saves its answer. */
export function AnswerField({ progress, stepIndex, minLineCount }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { practiceId } = progress;

  return (
    <>
      <AppText variant="prompt" color="accent">
        {getPracticeStep(practiceId, stepIndex).question[language]}
      </AppText>
      <AutosaveField
        fieldKey={getAnswerFieldKey(practiceId, stepIndex)}
        label={t('practice.answers.label', { stepNumber: stepIndex + 1 })}
        placeholder={t('practice.answers.placeholder')}
        savedText={getStepAnswer(progress, stepIndex)}
        writeText={(executor, answer, context) =>
          savePracticeAnswer(executor, { practiceId, stepIndex, answer }, context)
        }
        minLineCount={minLineCount}
      />
    </>
  );
}
