export { EditReadingScreen as default } from '@/features/journal/reading/EditReadingScreen';
