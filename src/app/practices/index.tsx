export { PracticeListScreen as default } from '@/features/practice/PracticeListScreen';
