export { AnniversaryReading } from './AnniversaryReading';
export { DueRevisits } from './DueRevisits';
export { ReadingCard } from './list/ReadingCard';
export { useJournalPages } from './list/useJournalPages';
export { ReadingRow } from './ReadingRow';
export { RuneJournalButton } from './runeJournal/RuneJournalButton';
