export { RenameTagScreen as default } from '@/features/tags/RenameTagScreen';
