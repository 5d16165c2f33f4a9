export { RuneJournalScreen as default } from '@/features/journal/runeJournal/RuneJournalScreen';
