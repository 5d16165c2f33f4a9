export { RuneDetailScreen as default } from '@/features/library/RuneDetailScreen';
