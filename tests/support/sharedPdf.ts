import type { PdfDocument } from '@/services/pdfService';

import type { TestDevice } from './testDevice';

export const TEXT_WITH_MARKUP = '<script>x</script> &amp;';
export const ESCAPED_TEXT_WITH_MARKUP = '&lt;script&gt;x&lt;/script&gt; &amp;amp;';

export function getSharedPdf({ services }: TestDevice): PdfDocument {
  return services.pdfService.sharePdf.mock.lastCall[0];
}

export function getSharedPdfBody(device: TestDevice): string {
  return getSharedPdf(device).html.split('<body>')[1];
}

/** Returns the body with one space for each run of tags and whitespace. Entities stay encoded. */
export function getSharedPdfText(device: TestDevice): string {
  return getSharedPdfBody(device)
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}
