export { ShareJournalPdfButton } from './ShareJournalPdfButton';
export { ShareReadingPdfButton } from './ShareReadingPdfButton';
