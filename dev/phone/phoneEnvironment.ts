import { Storage } from 'expo-sqlite/kv-store';

import { NativeDateTimeInput } from '@/components/fields/NativeDateTimeInput';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import type { DevEnvironment } from '../devEnvironment';

export function createPhoneEnvironment(): DevEnvironment {
  return {
    platformServices: createDeviceServices(),
    purchaseStorage: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
    },
    dateTimeInput: NativeDateTimeInput,
  };
}
