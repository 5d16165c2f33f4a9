export { ComparisonListScreen as default } from '@/features/compare/ComparisonListScreen';
