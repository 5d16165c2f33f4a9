import { getReadingTitle } from '@/content/readingTitle';
import type { PdfDocument } from '@/services/pdfService';

import type { JournalContent, ReadingContent } from './documentContent';
import { html, type Html } from './html';
import { PAGE_MARGIN } from './pageSize';
import { renderReading } from './renderReading';
import { renderTitlePage } from './renderTitlePage';
import { STYLE_SHEET } from './styleSheet';
import type { DocumentLocale } from './useDocumentLocale';

type DocumentParts = {
  fileName: string;
  title: string;
  body: Html[];
};

export function buildReadingDocument(
  { reading, annotations }: ReadingContent,
  locale: DocumentLocale,
): PdfDocument {
  const fileName = locale.t('pdf.fileNames.reading', { date: reading.localDate });
  const title = getReadingTitle(reading, locale.language);
  const body = [renderReading(reading, annotations, locale)];
  return buildDocument({ fileName, title, body }, locale);
}

export function buildJournalDocument(content: JournalContent, locale: DocumentLocale): PdfDocument {
  const fileName = locale.t('pdf.fileNames.journal', content.readingDateRange);
  const title = locale.t('common.appSubtitle');
  const body = [
    renderTitlePage(content, locale),
    ...content.readings.map((reading) => renderReading(reading, content.annotations, locale)),
  ];
  return buildDocument({ fileName, title, body }, locale);
}

function buildDocument(
  { fileName, title, body }: DocumentParts,
  { language, pageSize }: DocumentLocale,
): PdfDocument {
  const { markup } = html`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          @page {
            size: ${pageSize.width}pt ${pageSize.height}pt;
            margin: ${PAGE_MARGIN}pt;
          }
        </style>
        ${STYLE_SHEET}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { fileName, html: markup, pageSize, pageMargin: PAGE_MARGIN };
}
