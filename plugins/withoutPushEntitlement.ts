import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications adds; local notifications do not need it.
 * List this plugin before expo-notifications, because mods run in the reverse of their order.
 */
export default function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}
