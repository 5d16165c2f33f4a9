import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { CAST_MODES, type CastMode } from '@/domain/reading';
import { useRuntime } from '@/state/runtimeContext';
import { useToday } from '@/state/storeHooks';
import { useRetryableAction } from '@/state/useRetryableAction';

import { isDigitalDrawAllowed, updateDraft } from './castActions';
import { CastHeader } from './CastHeader';
import type { CastStepProps } from './castSteps';
import { DrawLimitDialog } from './DrawLimitDialog';
import { ModeCard } from './ModeCard';

export function ModeStep({ draft, goToStep }: CastStepProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);

  const selectMode = useRetryableAction(async (mode: CastMode) => {
    if (mode === 'digital' && !(await isDigitalDrawAllowed(runtime))) {
      setIsLimitDialogOpen(true);
      return;
    }
    await updateDraft(runtime, draft.id, { mode, localDate: today });
    goToStep('stones');
  });

  return (
    <Screen
      header={<CastHeader draft={draft} step="mode" />}
      footer={
        <Button
          variant="text"
          label={t('cast.mode.backToQuestion')}
          onPress={() => goToStep('question')}
        />
      }
    >
      <AppText role="heading" variant="headline">
        {t('cast.mode.title')}
      </AppText>
      {CAST_MODES.map((mode) => (
        <ModeCard key={mode} mode={mode} onPress={() => selectMode.run(mode)} />
      ))}
      {isLimitDialogOpen && <DrawLimitDialog onClose={() => setIsLimitDialogOpen(false)} />}
    </Screen>
  );
}
