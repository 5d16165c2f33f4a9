import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';

import { createBrowserEnvironment } from './browser/browserEnvironment';
import { consumeUrlOptions } from './browser/urlOptions';
import { createDevServices } from './createDevServices';
import { createDevOptions } from './devOptions';
import { registerDeveloperMenu } from './phone/developerMenu';
import { createPhoneEnvironment } from './phone/phoneEnvironment';

const isBrowser = Platform.OS === 'web';
const options = isBrowser ? consumeUrlOptions() : createDevOptions();
const environment = isBrowser ? createBrowserEnvironment(options) : createPhoneEnvironment();
const services = createDevServices(environment, options);

function DevApp(): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    if (!isBrowser) registerDeveloperMenu(options, () => setLaunchCount((count) => count + 1));
  }, []);

  return (
    <AppRoot key={launchCount} services={services} dateTimeInput={environment.dateTimeInput} />
  );
}

registerRootComponent(DevApp);
