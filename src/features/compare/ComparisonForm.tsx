import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AppTextInput } from '@/components/fields/AppTextInput';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';
import { useHaptics } from '@/components/useHaptics';
import { createComparison } from '@/db/comparisonRepository';
import { createReadingPair } from '@/domain/comparison';
import type { Reading } from '@/domain/reading';
import { stripNullCharacters, toOptionalText } from '@/domain/text';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { dismissSnackbar, showSnackbar } from '@/state/snackbar';
import { usePremiumAction } from '@/state/usePremiumAction';

import { ComparisonView } from './view/ComparisonView';

type Props = {
  readingA: Reading;
  readingB: Reading;
  note: string;
  isSaved: boolean;
  onChangeNote: (note: string) => void;
  onChangeReadings: () => void;
  onSaved: (comparisonId: string) => void;
};

/** The last step of a new comparison: the two readings, the note and Save. */
export function ComparisonForm({
  readingA,
  readingB,
  note,
  isSaved,
  onChangeNote,
  onChangeReadings,
  onSaved,
}: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const playHaptic = useHaptics();
  // With a stable pair, a keystroke in the note does not re-render the stones.
  const readings = useMemo(() => createReadingPair(readingA, readingB), [readingA, readingB]);

  const saveComparison = usePremiumAction(async () => {
    const [earlierReading, laterReading] = readings;
    const comparison = {
      readingAId: earlierReading.id,
      readingBId: laterReading.id,
      note: toOptionalText(note) ?? '',
    };
    const comparisonId = await commitWrite(runtime, (executor, context) =>
      createComparison(executor, comparison, context),
    );
    playHaptic('success');
    showSnackbar(runtime, { message: t('compare.saved') });
    onSaved(comparisonId);
  });

  // The Retry button of a failed save holds the values of that attempt, so each edit dismisses it.
  function changeNote(text: string): void {
    dismissSnackbar(runtime);
    onChangeNote(stripNullCharacters(text));
  }

  function changeReadings(): void {
    dismissSnackbar(runtime);
    onChangeReadings();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('compare.create')} />}
      footerAvoidsKeyboard
      footer={
        <Button label={t('compare.save')} isDisabled={isSaved} onPress={saveComparison.run} />
      }
    >
      <Button
        variant="text"
        icon="swap-horizontal"
        label={t('compare.changeReadings')}
        onPress={changeReadings}
        className="-mb-2 self-center"
      />
      <ComparisonView readings={readings} />
      <Section title={t('compare.note.title')}>
        <Card>
          <AppTextInput
            multiline
            label={t('compare.note.title')}
            placeholder={t('compare.note.placeholder')}
            value={note}
            onChangeText={changeNote}
            minLineCount={3}
          />
        </Card>
      </Section>
    </Screen>
  );
}
