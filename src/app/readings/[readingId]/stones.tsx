export { CorrectStonesScreen as default } from '@/features/journal/reading/CorrectStonesScreen';
