import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';

import { ExportSection } from './ExportSection';
import { FileActionRow } from './FileActionRow';
import { LastExportCard } from './LastExportCard';

type Props = {
  isPickingFile: boolean;
  onPickFile: () => void;
};

export function BackupOverview({ isPickingFile, onPickFile }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('backup.title')} />}>
      <LastExportCard />
      <ExportSection title={t('backup.export.title')} />
      <Section title={t('backup.import.title')}>
        <ListGroup>
          <FileActionRow
            icon="tray-arrow-down"
            title={t('backup.import.pick.title')}
            subtitle={t('backup.import.pick.summary')}
            isBusy={isPickingFile}
            onPress={onPickFile}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
