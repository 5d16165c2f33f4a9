import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getComparisonPath } from '@/components/navigation';
import { LeaveGuard } from '@/components/overlays/LeaveGuard';
import { RecordScreen } from '@/components/screen/RecordScreen';
import { useHaptics } from '@/components/useHaptics';
import { listReadingsByIds } from '@/db/readingRepository';
import type { Reading } from '@/domain/reading';
import { toOptionalText } from '@/domain/text';
import { usePremiumAccess } from '@/state/premiumAccess';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

import { CompareIntroScreen } from './CompareIntroScreen';
import { ComparisonForm } from './ComparisonForm';
import { ReadingPicker } from './ReadingPicker';

/** The optional `readingId` search parameter preselects a reading. An unknown id is ignored. */
export function NewComparisonScreen(): ReactNode {
  const { t } = useTranslation();
  const { readingId: initialReadingId } = useLocalSearchParams();
  const hasPremium = usePremiumAccess();
  const playHaptic = useHaptics();
  const [readingIds, setReadingIds] = useState(
    typeof initialReadingId === 'string' ? [initialReadingId] : [],
  );
  // The note is held here, so that it survives a change of readings and a lapse of Premium.
  const [note, setNote] = useState('');
  const [savedComparisonId, setSavedComparisonId] = useState<string | null>(null);
  const readingsQuery = useDatabaseQuery(
    ['readingsByIds', readingIds],
    (executor) => listReadingsByIds(executor, readingIds),
    { keepsPreviousData: true },
  );
  const hasUnsavedNote = savedComparisonId === null && toOptionalText(note) !== null;

  function toggleReading(readingId: string, firstReading: Reading | undefined): void {
    playHaptic('selection');
    if (firstReading === undefined) setReadingIds([readingId]);
    else setReadingIds(firstReading.id === readingId ? [] : [firstReading.id, readingId]);
  }

  function renderStep([firstReading, secondReading]: Reading[]): ReactNode {
    if (firstReading === undefined || secondReading === undefined) {
      return (
        <ReadingPicker
          firstReading={firstReading}
          onToggleReading={(readingId) => toggleReading(readingId, firstReading)}
        />
      );
    }
    return (
      <ComparisonForm
        readingA={firstReading}
        readingB={secondReading}
        note={note}
        isSaved={savedComparisonId !== null}
        onChangeNote={setNote}
        onChangeReadings={() => setReadingIds([])}
        onSaved={setSavedComparisonId}
      />
    );
  }

  return (
    <>
      {hasPremium ? (
        <RecordScreen query={readingsQuery}>{renderStep}</RecordScreen>
      ) : (
        <CompareIntroScreen />
      )}
      {hasUnsavedNote && <LeaveGuard message={t('compare.leave')} />}
      {savedComparisonId !== null && <Redirect href={getComparisonPath(savedComparisonId)} />}
    </>
  );
}
