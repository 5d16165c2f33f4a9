export function useEntitlementRefresh(): null {
  return null;
}
