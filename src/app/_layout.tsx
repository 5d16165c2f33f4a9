export {
  RootLayout as default,
  rootRouteSettings as unstable_settings,
} from '@/features/startup/RootLayout';
