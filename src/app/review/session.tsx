export { ReviewSessionScreen as default } from '@/features/review/session/ReviewSessionScreen';
