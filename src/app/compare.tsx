export { NewComparisonScreen as default } from '@/features/compare/NewComparisonScreen';
