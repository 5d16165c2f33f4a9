export { FilteredJournalScreen as default } from '@/features/journal/list/FilteredJournalScreen';
