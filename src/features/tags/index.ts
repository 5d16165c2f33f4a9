export { openTagReadings } from './tagNavigation';
