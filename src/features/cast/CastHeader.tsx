import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Dialog } from '@/components/overlays/Dialog';
import { useGuardedExit } from '@/components/overlays/useGuardedExit';
import { FlowHeader } from '@/components/screen/FlowHeader';
import { StepProgress } from '@/components/StepProgress';
import { getSpread } from '@/content/spreadCatalog';
import type { Reading } from '@/domain/reading';
import { useLanguage } from '@/i18n/useLanguage';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

import { discardDraft } from './castActions';
import { CAST_STEPS, type CastStep } from './castSteps';

type Props = {
  draft: Reading;
  step: CastStep;
};

export function CastHeader({ draft, step }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runtime = useRuntime();
  const { exitScreen } = useGuardedExit();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const discardCast = useRetryableAction(async () => {
    await discardDraft(runtime);
    exitScreen();
  });

  return (
    <>
      <FlowHeader
        title={getSpread(draft.spreadId).names[language]}
        actions={
          <IconButton
            icon="trash-can-outline"
            iconSize={22}
            color="textMuted"
            label={t('cast.discard.button')}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        }
        progress={
          <StepProgress stepNumber={CAST_STEPS.indexOf(step) + 1} stepCount={CAST_STEPS.length} />
        }
      />
      {isConfirmingDiscard && (
        <Dialog
          title={t('cast.discard.title')}
          message={t('cast.discard.message')}
          actions={[
            { label: t('cast.discard.confirm'), isDestructive: true, onPress: discardCast.run },
          ]}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
