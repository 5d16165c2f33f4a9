import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goToTab } from '@/components/navigation';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import type { Reading } from '@/domain/reading';
import { useRuntime } from '@/state/runtimeContext';
import { dismissSnackbar } from '@/state/snackbar';
import { useDraft } from '@/state/storeHooks';

import { getInitialStep, type CastStep } from './castSteps';
import { DigitalDrawStep } from './DigitalDrawStep';
import { ModeStep } from './ModeStep';
import { PhysicalEntryStep } from './PhysicalEntryStep';
import { QuestionStep } from './QuestionStep';
import { ResultsStep } from './ResultsStep';

export function CastFlowScreen(): ReactNode {
  const { t } = useTranslation();
  const storedDraft = useDraft();
  // The last draft stays rendered during the transition that follows saving or discarding it.
  const [draft, setDraft] = useState(storedDraft);
  if (storedDraft !== null && storedDraft !== draft) setDraft(storedDraft);

  if (draft !== null) return <CastSteps key={draft.id} draft={draft} />;
  return (
    <Screen header={<ScreenHeader leaveIcon="close" />}>
      <EmptyState
        runeId={null}
        title={t('cast.noDraft.title')}
        message={t('cast.noDraft.message')}
        action={{ label: t('cast.start'), onPress: () => goToTab('/cast') }}
      />
    </Screen>
  );
}

function CastSteps({ draft }: { draft: Reading }): ReactNode {
  const runtime = useRuntime();
  const [step, setStep] = useState(() => getInitialStep(draft));

  function goToStep(nextStep: CastStep): void {
    // The Retry button of a failed write is valid only in the step that made the write.
    dismissSnackbar(runtime);
    setStep(nextStep);
  }

  const stepProps = { draft, goToStep };

  switch (step) {
    case 'question':
      return <QuestionStep {...stepProps} />;
    case 'mode':
      return <ModeStep {...stepProps} />;
    case 'stones':
      return draft.mode === 'digital' ? (
        <DigitalDrawStep {...stepProps} />
      ) : (
        <PhysicalEntryStep {...stepProps} />
      );
    case 'results':
      return <ResultsStep {...stepProps} />;
  }
}
