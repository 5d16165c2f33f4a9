import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/AppRoot';
import { NativeDateTimeInput } from '@/components/fields/NativeDateTimeInput';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const services = createDeviceServices();

function App(): ReactNode {
  return <AppRoot services={services} dateTimeInput={NativeDateTimeInput} />;
}

registerRootComponent(App);
