import type { Language } from '@/domain/language';

import type { DevSwitches } from './devSwitches';

export type JournalSource =
  { kind: 'sample'; language: Language } | { kind: 'generated'; readingCount: number };

/** The state of the dev controls. The developer menu and the URL parameters write it. */
export type DevOptions = {
  switches: DevSwitches;
  clockOffsetMs: number;
  /** Replaces the journal the next time that the database opens. */
  journalToLoad: JournalSource | null;
  /** Makes the draws repeatable. */
  randomSeed: number | null;
};

export function createDevOptions(): DevOptions {
  return { switches: new Set(), clockOffsetMs: 0, journalToLoad: null, randomSeed: null };
}
