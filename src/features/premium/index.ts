export { useEntitlementRefresh } from './useEntitlementRefresh';
export { usePlanStatusText } from './usePlanStatus';
