export { SavedComparisonScreen as default } from '@/features/compare/SavedComparisonScreen';
