import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/state/runtimeContext';

import { loadReadingContent } from './documentContent';
import { buildReadingDocument } from './pdfDocuments';
import { SharePdfButton } from './SharePdfButton';
import { useDocumentLocale } from './useDocumentLocale';

type Props = {
  readingId: string;
};

export function ShareReadingPdfButton({ readingId }: Props): ReactNode {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const locale = useDocumentLocale();

  async function shareReading(): Promise<void> {
    const content = await database.runQuery((executor) => loadReadingContent(executor, readingId));
    await services.pdfService.sharePdf(buildReadingDocument(content, locale));
  }

  return <SharePdfButton label={t('pdf.shareReading')} onShare={shareReading} />;
}
