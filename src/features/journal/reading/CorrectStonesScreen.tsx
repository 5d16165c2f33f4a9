import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { LeaveGuard } from '@/components/overlays/LeaveGuard';
import { useGuardedExit } from '@/components/overlays/useGuardedExit';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { getSpread } from '@/content/spreadCatalog';
import { replacePhysicalStones } from '@/db/readingRepository';
import type { Reading, Stone } from '@/domain/reading';
import { PhysicalStoneEditor } from '@/features/cast';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

import { ReadingRoute } from './ReadingRoute';

export function CorrectStonesScreen(): ReactNode {
  return (
    <ReadingRoute>
      {(reading) =>
        reading.mode === 'physical' ? <CorrectStonesForm reading={reading} /> : <NotFoundScreen />
      }
    </ReadingRoute>
  );
}

/** Edits a copy of the stones, which replaces the stored ones in one transaction. */
function CorrectStonesForm({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [editedStones, setEditedStones] = useState<Stone[] | null>(null);
  const [positionIndex, setPositionIndex] = useState(0);
  const { isExiting, exitScreen } = useGuardedExit();
  const stones = editedStones ?? reading.stones;
  const hasUnsavedChanges = editedStones !== null && !isExiting;

  const saveStones = useRetryableAction(async () => {
    await commitWrite(runtime, (executor, context) =>
      replacePhysicalStones(executor, { readingId: reading.id, stones }, context),
    );
    exitScreen();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('cast.physical.correct')} />}
      footer={
        <Button
          label={t('reading.edit.saveStones')}
          isDisabled={!hasUnsavedChanges}
          onPress={saveStones.run}
        />
      }
    >
      <PhysicalStoneEditor
        spread={getSpread(reading.spreadId)}
        stones={stones}
        positionIndex={positionIndex}
        onSelectPosition={setPositionIndex}
        onChangeStones={setEditedStones}
      />
      {hasUnsavedChanges && <LeaveGuard message={t('reading.edit.leaveStones')} />}
    </Screen>
  );
}
