export { AnniversaryReading } from './AnniversaryReading';
export { DueRevisits } from './DueRevisits';
export { ReadingCard } from './list/ReadingCard';
export { useJournalPages } from './list/useJournalPages';
export { useSavedReadingCount } from './list/useSavedReadingCount';
export { RuneJournalButton } from './runeJournal/RuneJournalButton';
