import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/overlays/Dialog';
import type { JournalFilter } from '@/domain/reading';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';

import { loadJournalContent, MAX_READINGS_PER_DOCUMENT } from './documentContent';
import { buildJournalDocument } from './pdfDocuments';
import { SharePdfButton } from './SharePdfButton';
import { useDocumentLocale } from './useDocumentLocale';

type Props = {
  filter: JournalFilter;
};

export function ShareJournalPdfButton({ filter }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const locale = useDocumentLocale();
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);

  async function shareJournal(): Promise<void> {
    const { database, services } = runtime;
    const result = await database.runQuery((executor) => loadJournalContent(executor, filter));
    if (result.kind === 'noReadings') showSnackbar(runtime, { message: t('pdf.noReadings') });
    else if (result.kind === 'tooManyReadings') setIsLimitDialogOpen(true);
    else await services.pdfService.sharePdf(buildJournalDocument(result.content, locale));
  }

  return (
    <>
      <SharePdfButton label={t('pdf.shareJournal')} onShare={shareJournal} />
      {isLimitDialogOpen && (
        <Dialog
          title={t('pdf.tooManyReadings.title')}
          message={t('pdf.tooManyReadings.message', { maxReadingCount: MAX_READINGS_PER_DOCUMENT })}
          actions={[]}
          cancelLabel={t('common.close')}
          onClose={() => setIsLimitDialogOpen(false)}
        />
      )}
    </>
  );
}
