import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { getReadingPath } from '@/components/navigation';
import { InterpretationList } from '@/components/runes/InterpretationList';
import { SpreadLayout } from '@/components/runes/SpreadLayout';
import { Screen } from '@/components/screen/Screen';
import { useHaptics } from '@/components/useHaptics';
import { getSpread } from '@/content/spreadCatalog';
import type { LocalDate } from '@/domain/localDate';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { useDraft } from '@/state/storeHooks';
import { useRetryableAction } from '@/state/useRetryableAction';

import { saveDraftToJournal, updateDraft } from './castActions';
import { CastHeader } from './CastHeader';
import type { CastStepProps } from './castSteps';
import { DraftQuestion } from './DraftQuestion';
import { PhysicalCastRows } from './PhysicalCastRows';

export function ResultsStep({ draft, goToStep }: CastStepProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const playHaptic = useHaptics();
  const isAlreadySaved = useDraft() === null;

  const changeDate = useRetryableAction((localDate: LocalDate) =>
    updateDraft(runtime, draft.id, { localDate }),
  );

  const saveReading = useRetryableAction(async () => {
    await saveDraftToJournal(runtime, draft);
    playHaptic('success');
    showSnackbar(runtime, { message: t('cast.results.saved') });
    router.replace(getReadingPath(draft.id));
  });

  return (
    <Screen
      header={<CastHeader draft={draft} step="results" />}
      footer={
        <Button
          label={t('cast.results.save')}
          isDisabled={isAlreadySaved}
          onPress={saveReading.run}
        />
      }
    >
      <DraftQuestion question={draft.question} />
      <SpreadLayout spread={getSpread(draft.spreadId)} stones={draft.stones} />
      {draft.mode === 'physical' && (
        <PhysicalCastRows
          stones={draft.stones}
          localDate={draft.localDate}
          onChangeDate={changeDate.run}
          onCorrectStones={() => goToStep('stones')}
        />
      )}
      <InterpretationList reading={draft} />
    </Screen>
  );
}
