export { ReviewListScreen as default } from '@/features/review/list/ReviewListScreen';
