export { PlansScreen as default } from '@/features/premium/PlansScreen';
