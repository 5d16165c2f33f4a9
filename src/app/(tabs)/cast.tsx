export { SpreadListScreen as default } from '@/features/cast/SpreadListScreen';
