export { CastFlowScreen as default } from '@/features/cast/CastFlowScreen';
