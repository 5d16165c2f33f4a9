export { AboutRunesScreen as default } from '@/features/library/AboutRunesScreen';
