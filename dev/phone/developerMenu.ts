import { Alert, DevSettings } from 'react-native';

import { MS_PER_DAY } from '@/domain/localDate';

import type { DevOptions, JournalSource } from '../devOptions';
import { DEV_SWITCH_NAMES } from '../devSwitches';

const CLOCK_STEP_DAY_COUNTS = [1, 7, 30];

const JOURNAL_SOURCES_BY_NAME: Record<string, JournalSource> = {
  'the English sample': { kind: 'sample', language: 'en' },
  'the French sample': { kind: 'sample', language: 'fr' },
  '20,000 readings': { kind: 'generated', readingCount: 20_000 },
};

/** Adds the dev controls to React Native's developer menu. `remountApp` keeps `options`. */
export function registerDeveloperMenu(options: DevOptions, remountApp: () => void): void {
  DevSettings.addMenuItem('Remount the app', remountApp);

  for (const [name, source] of Object.entries(JOURNAL_SOURCES_BY_NAME)) {
    DevSettings.addMenuItem(`Replace the journal with ${name}`, () => {
      options.journalToLoad = source;
      remountApp();
    });
  }
  for (const dayCount of CLOCK_STEP_DAY_COUNTS) {
    DevSettings.addMenuItem(`Advance the clock by ${dayCount} d`, () => {
      options.clockOffsetMs += dayCount * MS_PER_DAY;
      remountApp();
    });
  }
  for (const switchName of DEV_SWITCH_NAMES) {
    DevSettings.addMenuItem(`Toggle ${switchName}`, () => {
      const wasOn = options.switches.delete(switchName);
      if (!wasOn) options.switches.add(switchName);
      Alert.alert(`${switchName} is ${wasOn ? 'off' : 'on'}`);
    });
  }
}
