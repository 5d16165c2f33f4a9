import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { AutosaveInput } from '@/components/fields/AutosaveInput';
import { Screen } from '@/components/screen/Screen';
import { MAX_QUESTION_LENGTH } from '@/domain/reading';
import { useRuntime } from '@/state/runtimeContext';
import { useDraft } from '@/state/storeHooks';
import { useAutosave } from '@/state/useAutosave';

import { updateDraft } from './castActions';
import { CastHeader } from './CastHeader';
import type { CastStepProps } from './castSteps';

const EXAMPLE_IDS = ['attention', 'overlooking', 'nextStep'] as const;

export function QuestionStep({ draft, goToStep }: CastStepProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const autosave = useAutosave({
    fieldKey: `draftQuestion:${draft.id}`,
    savedText: draft.question,
    maxLength: MAX_QUESTION_LENGTH,
    saveText: (question) => updateDraft(runtime, draft.id, { question }),
  });
  // The field of a discarded draft unmounts, so that it cannot block leaving.
  const isDiscarded = useDraft() === null;
  const isBlank = autosave.text.trim() === '';

  async function saveAndContinue(): Promise<void> {
    if (await autosave.finishEditing()) goToStep('mode');
  }

  return (
    <Screen
      header={<CastHeader draft={draft} step="question" />}
      footerAvoidsKeyboard
      footer={
        <Button
          label={isBlank ? t('cast.question.skip') : t('common.continue')}
          isDisabled={autosave.excessLength > 0}
          onPress={() => void saveAndContinue()}
        />
      }
    >
      <AppText role="heading" variant="headline">
        {t('cast.question.title')}
      </AppText>
      {!isDiscarded && (
        <Card>
          <AutosaveInput
            autosave={autosave}
            label={t('cast.question.label')}
            placeholder={t('cast.question.placeholder')}
            minLineCount={4}
          />
        </Card>
      )}
      <AppText variant="caption" color="textMuted" className="px-1">
        {t('cast.question.hint')}
      </AppText>
      {isBlank && (
        <View className="mt-3 items-start">
          <AppText role="heading" variant="overline" color="accent" className="mb-1 px-1">
            {t('cast.question.examplesTitle')}
          </AppText>
          {EXAMPLE_IDS.map((exampleId) => t(`cast.question.examples.${exampleId}`)).map(
            (example) => (
              <Chip key={example} label={example} onPress={() => autosave.changeText(example)} />
            ),
          )}
        </View>
      )}
    </Screen>
  );
}
