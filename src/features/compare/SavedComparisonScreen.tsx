import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { AutosaveField } from '@/components/fields/AutosaveField';
import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/navigation';
import { RecordScreen } from '@/components/screen/RecordScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';
import {
  findComparison,
  saveComparisonNote,
  type ComparisonEntry,
} from '@/db/comparisonRepository';
import { toOptionalText } from '@/domain/text';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

import { DeleteComparisonDialog } from './DeleteComparisonDialog';
import { ComparisonView } from './view/ComparisonView';

/** It needs no Premium: a saved comparison can always be read, annotated and deleted. */
export function SavedComparisonScreen(): ReactNode {
  const { comparisonId } = useLocalSearchParams<{ comparisonId: string }>();
  const query = useDatabaseQuery(['comparison', comparisonId], (executor) =>
    findComparison(executor, comparisonId),
  );
  return <RecordScreen query={query}>{(entry) => <SavedComparison entry={entry} />}</RecordScreen>;
}

function SavedComparison({ entry }: { entry: ComparisonEntry }): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      iconSize={22}
      label={t('compare.delete.button')}
      onPress={() => setIsConfirmingDelete(true)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('compare.singleTitle')} actions={deleteButton} />}>
      <ComparisonView readings={entry.readings}>
        <Section title={t('compare.note.title')}>
          <Card>
            <AutosaveField
              fieldKey={`comparisonNote:${entry.id}`}
              label={t('compare.note.title')}
              placeholder={t('compare.note.placeholder')}
              savedText={toOptionalText(entry.note)}
              writeText={(executor, note) =>
                saveComparisonNote(executor, { id: entry.id, note: note ?? '' })
              }
              minLineCount={3}
            />
          </Card>
        </Section>
      </ComparisonView>
      {isConfirmingDelete && (
        <DeleteComparisonDialog
          comparisonId={entry.id}
          onClose={() => setIsConfirmingDelete(false)}
          onDeleted={goBack}
        />
      )}
    </Screen>
  );
}
