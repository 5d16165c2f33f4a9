import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { getSpread } from '@/content/spreadCatalog';
import { findEmptyPositionIndex } from '@/domain/cast';
import { findStone, type Stone } from '@/domain/reading';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

import { updateDraft } from './castActions';
import { CastHeader } from './CastHeader';
import type { CastStepProps } from './castSteps';
import { PhysicalStoneEditor } from './PhysicalStoneEditor';

export function PhysicalEntryStep({ draft, goToStep }: CastStepProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const spread = getSpread(draft.spreadId);
  const emptyPositionIndex = findEmptyPositionIndex(spread, draft.stones);
  const [positionIndex, setPositionIndex] = useState(emptyPositionIndex ?? 0);
  const saveStones = useRetryableAction((stones: Stone[]) =>
    updateDraft(runtime, draft.id, { stones }),
  );

  return (
    // The key scrolls back to the spread and the prompt for each position.
    <Screen
      key={positionIndex}
      header={<CastHeader draft={draft} step="stones" />}
      footer={
        emptyPositionIndex === null ? (
          <Button label={t('cast.showResults')} onPress={() => goToStep('results')} />
        ) : (
          <Button
            label={t('cast.physical.next')}
            isDisabled={
              saveStones.isPending || findStone(draft.stones, positionIndex) === undefined
            }
            onPress={() => setPositionIndex(emptyPositionIndex)}
          />
        )
      }
    >
      <PhysicalStoneEditor
        spread={spread}
        stones={draft.stones}
        positionIndex={positionIndex}
        onSelectPosition={setPositionIndex}
        onChangeStones={saveStones.run}
      />
      {draft.stones.length === 0 && (
        <Button variant="text" label={t('cast.changeMode')} onPress={() => goToStep('mode')} />
      )}
    </Screen>
  );
}
