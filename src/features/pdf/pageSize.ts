import type { PdfDocument } from '@/services/pdfService';

export type PageSize = PdfDocument['pageSize'];

/** In points, on each side. */
export const PAGE_MARGIN = 54;

const A4_SIZE: PageSize = { width: 595, height: 842 };
const LETTER_SIZE: PageSize = { width: 612, height: 792 };

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER_SIZE : A4_SIZE;
}
