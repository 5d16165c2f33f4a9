export { ReadingDetailScreen as default } from '@/features/journal/reading/ReadingDetailScreen';
