import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { AutosaveField } from '@/components/fields/AutosaveField';
import { IconButton } from '@/components/IconButton';
import { getReadingPath } from '@/components/navigation';
import { InterpretationList } from '@/components/runes/InterpretationList';
import { SpreadLayout } from '@/components/runes/SpreadLayout';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';
import { getSpread } from '@/content/spreadCatalog';
import { saveReflection } from '@/db/readingRepository';
import { createFollowUp, isRevisitDue, type FollowUp, type Reading } from '@/domain/reading';
import { ShareReadingPdfButton } from '@/features/pdf';
import { createWriteContext } from '@/services/services';
import { useServices } from '@/state/runtimeContext';
import { useToday } from '@/state/storeHooks';

import { DueRevisitNotice } from './DueRevisitNotice';
import { FollowUpSection } from './FollowUpSection';
import { ReadingActions } from './ReadingActions';
import { ReadingHeading } from './ReadingHeading';
import { ReadingRoute } from './ReadingRoute';
import { RevisitSection } from './RevisitSection';
import { StoneNoteField } from './StoneNoteField';
import { TagEditor } from './TagEditor';

export function ReadingDetailScreen(): ReactNode {
  return (
    <ReadingRoute>{(reading) => <ReadingDetail key={reading.id} reading={reading} />}</ReadingRoute>
  );
}

function ReadingDetail({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const today = useToday();
  const [newFollowUp, setNewFollowUp] = useState<FollowUp | null>(null);
  const readingId = reading.id;

  function addFollowUp(): void {
    setNewFollowUp(createFollowUp(readingId, createWriteContext(services)));
  }

  const headerActions = (
    <>
      <ShareReadingPdfButton readingId={readingId} />
      <IconButton
        icon="pencil-outline"
        iconSize={22}
        label={t('reading.edit.title')}
        onPress={() => router.navigate(`${getReadingPath(readingId)}/edit`)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader actions={headerActions} />}>
      <ReadingHeading reading={reading} />
      {isRevisitDue(reading, today) && (
        <DueRevisitNotice reading={reading} onAddFollowUp={addFollowUp} />
      )}
      <SpreadLayout spread={getSpread(reading.spreadId)} stones={reading.stones} />
      <Section title={t('reading.reflection.title')}>
        <Card className="gap-1 pb-2.5">
          <AutosaveField
            fieldKey={`reflection:${readingId}`}
            label={t('reading.reflection.title')}
            placeholder={t('reading.reflection.placeholder')}
            savedText={reading.reflection}
            writeText={(executor, reflection, context) =>
              saveReflection(executor, { readingId, reflection }, context)
            }
            minLineCount={2}
          />
          <TagEditor reading={reading} />
        </Card>
      </Section>
      <InterpretationList
        reading={reading}
        renderCardFooter={(stone) => (
          <StoneNoteField key={stone.runeId} readingId={readingId} stone={stone} />
        )}
      />
      <FollowUpSection
        readingId={readingId}
        newFollowUp={newFollowUp}
        onAdd={addFollowUp}
        onDiscardNew={() => setNewFollowUp(null)}
      />
      <RevisitSection reading={reading} />
      <ReadingActions readingId={readingId} />
    </Screen>
  );
}
