import { z } from 'zod';

import type { DevOptions, JournalSource } from '../devOptions';
import { DEV_SWITCH_NAMES } from '../devSwitches';

declare global {
  interface Window {
    /** Changes the dev controls from the console or from a browser test. */
    devOptions: DevOptions;
  }
}

const parametersSchema = z.object({
  journal: z.union([z.enum(['sample', 'sample-fr']), z.coerce.number().int().min(0)]).optional(),
  now: z.coerce.date().optional(),
  seed: z.coerce.number().int().optional(),
  switches: z
    .string()
    .transform((names) => names.split(','))
    .pipe(z.enum(DEV_SWITCH_NAMES).array())
    .optional(),
});

function toJournalSource(journal: 'sample' | 'sample-fr' | number): JournalSource {
  if (typeof journal === 'number') return { kind: 'generated', readingCount: journal };
  return { kind: 'sample', language: journal === 'sample' ? 'en' : 'fr' };
}

/** Reads the dev parameters and removes them from the URL, so that a reload keeps the journal. */
export function consumeUrlOptions(): DevOptions {
  const url = new URL(window.location.href);
  const { journal, now, seed, switches } = parametersSchema.parse(
    Object.fromEntries(url.searchParams),
  );
  for (const name of Object.keys(parametersSchema.shape)) url.searchParams.delete(name);
  window.history.replaceState(null, '', url);

  window.devOptions = {
    switches: new Set(switches),
    clockOffsetMs: now === undefined ? 0 : now.getTime() - Date.now(),
    journalToLoad: journal === undefined ? null : toJournalSource(journal),
    randomSeed: seed ?? null,
  };
  return window.devOptions;
}
