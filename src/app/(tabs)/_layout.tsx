export { TabsLayout as default } from '@/features/startup/TabsLayout';
