import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useAnnouncement } from '@/components/useAnnouncement';

import { FileActionRow } from './FileActionRow';
import { useBackupExport } from './useBackupExport';

type Props = {
  title: string;
};

export function ExportSection({ title }: Props): ReactNode {
  const { t } = useTranslation();
  const backupExport = useBackupExport();
  const { share, saveToDirectory, isAwaitingConfirmation } = backupExport;
  useAnnouncement(isAwaitingConfirmation ? t('backup.export.confirmation.title') : null);

  return (
    <Section title={title}>
      {backupExport.hasOmittedText && (
        <Notice
          isError
          icon="alert-circle-outline"
          title={t('backup.export.unsavedText.title')}
          message={t('backup.export.unsavedText.message')}
        />
      )}
      {isAwaitingConfirmation ? (
        <Notice
          icon="file-question-outline"
          title={t('backup.export.confirmation.title')}
          message={t('backup.export.confirmation.message')}
          actions={[
            { label: t('backup.export.confirmation.yes'), onPress: backupExport.confirmShare },
            {
              label: t('backup.export.confirmation.no'),
              onPress: backupExport.dismissConfirmation,
            },
          ]}
        />
      ) : (
        <ListGroup>
          {saveToDirectory !== null && (
            <FileActionRow
              icon="folder-outline"
              title={t('backup.export.save.title')}
              subtitle={t('backup.export.save.summary')}
              isBusy={saveToDirectory.isPending}
              onPress={saveToDirectory.run}
            />
          )}
          <FileActionRow
            icon="tray-arrow-up"
            title={t('backup.export.share.title')}
            subtitle={t('backup.export.share.summary')}
            isBusy={share.isPending}
            onPress={share.run}
          />
        </ListGroup>
      )}
      <AppText variant="caption" color="textMuted" className="px-1">
        {t('backup.export.privacyNote')}
      </AppText>
    </Section>
  );
}
