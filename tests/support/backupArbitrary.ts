import * as fc from 'fast-check';

import { SPREADS } from '@/content/spreadCatalog';
import type { ActivityEvent } from '@/domain/activity';
import type { Backup } from '@/domain/backup';
import type { Comparison } from '@/domain/comparison';
import { PRACTICE_IDS, PRACTICE_STEP_COUNT } from '@/domain/practice';
import {
  CAST_MODES,
  MAX_QUESTION_LENGTH,
  type FollowUp,
  type Reading,
  type Stone,
} from '@/domain/reading';
import { REVIEW_FACETS, REVIEW_RESULTS } from '@/domain/review';
import { isReversible, RUNE_IDS } from '@/domain/rune';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '@/domain/settings';
import { MAX_TAGS_PER_READING } from '@/domain/tag';
import { toOptionalText } from '@/domain/text';

const SPECIAL_CHARACTERS = Array.from('aZ éœ’ᚠ🌱👩\u200d\u0301\u00a0\u2028\ufeff\n\r\t"\'\\%_?<');
const TAG_LABELS = [
  'work',
  'Été',
  'tache',
  'tâche',
  'l’an 2',
  '100%',
  '"a"',
  '7',
  'a, b',
  '🌙'.repeat(30),
];

const codePointArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_CHARACTERS),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((text) => text !== '\0'),
);
const textArbitrary = fc.string({
  unit: codePointArbitrary,
  maxLength: MAX_QUESTION_LENGTH,
  size: 'medium',
});
const optionalTextArbitrary = fc.option(textArbitrary.map(toOptionalText));
const timestampArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const localDateArbitrary = timestampArbitrary.map((timestamp) =>
  timestamp.slice(0, 'YYYY-MM-DD'.length),
);
const runeIdArbitrary = fc.constantFrom(...RUNE_IDS);

const annotatedRuneArbitrary = fc
  .record({ runeId: runeIdArbitrary, reversed: fc.boolean(), note: optionalTextArbitrary })
  .map((rune) => ({ ...rune, reversed: rune.reversed && isReversible(rune.runeId) }));

const dailyRuneArbitrary = fc
  .tuple(localDateArbitrary, annotatedRuneArbitrary)
  .map(([localDate, rune]) => ({ localDate, ...rune }));

const runeNoteArbitrary = fc.record({
  runeId: runeIdArbitrary,
  text: textArbitrary,
  updatedAt: timestampArbitrary,
});

const reviewItemArbitrary = fc.record({
  runeId: runeIdArbitrary,
  facet: fc.constantFrom(...REVIEW_FACETS),
  addedAt: timestampArbitrary,
  lastResult: fc.option(fc.constantFrom(...REVIEW_RESULTS)),
  lastReviewedAt: fc.option(timestampArbitrary),
  intervalDays: fc.nat(30),
  dueDate: localDateArbitrary,
});

const reviewSessionArbitrary = fc.record({
  id: fc.uuid(),
  knownCount: fc.nat(10),
  totalCount: fc.integer({ min: 10, max: 48 }),
});

const practiceProgressArbitrary = fc.record({
  practiceId: fc.constantFrom(...PRACTICE_IDS),
  currentStep: fc.nat(PRACTICE_STEP_COUNT - 1),
  completed: fc.boolean(),
  stepAnswers: fc.array(textArbitrary, { maxLength: PRACTICE_STEP_COUNT }),
  updatedAt: timestampArbitrary,
});

const settingsArbitrary = fc.record({
  language: fc.constantFrom(...LANGUAGE_PREFERENCES),
  theme: fc.constantFrom(...THEME_PREFERENCES),
  reminderOn: fc.boolean(),
  reminderTime: fc.constantFrom('00:00', '07:30', '23:59'),
  reversalsEnabled: fc.boolean(),
  hapticsEnabled: fc.boolean(),
});

function getId(record: { id: string }): string {
  return record.id;
}

function createStonesArbitrary(minLength: number, maxLength: number): fc.Arbitrary<Stone[]> {
  return fc
    .uniqueArray(annotatedRuneArbitrary, { selector: (rune) => rune.runeId, minLength, maxLength })
    .map((runes) => runes.map((rune, positionIndex) => ({ positionIndex, ...rune })));
}

function createReadingArbitrary(status: Reading['status']): fc.Arbitrary<Reading> {
  return fc.constantFrom(...SPREADS).chain(({ id: spreadId, positionCount }) =>
    fc.record({
      id: status === 'saved' ? fc.uuid() : fc.constant('draft'),
      createdAt: timestampArbitrary,
      updatedAt: timestampArbitrary,
      localDate: localDateArbitrary,
      spreadId: fc.constant(spreadId),
      mode: fc.constantFrom(...CAST_MODES),
      status: fc.constant(status),
      question: optionalTextArbitrary,
      stones: createStonesArbitrary(status === 'saved' ? positionCount : 0, positionCount),
      reflection: optionalTextArbitrary,
      tags: fc.shuffledSubarray(TAG_LABELS, { maxLength: MAX_TAGS_PER_READING }),
      revisitOn: fc.option(localDateArbitrary),
      revisitDone: fc.boolean(),
    }),
  );
}

/** Generates records with distinct ids. Each is `recordArbitrary` merged with one of `references`. */
function createReferencingArbitrary<Fields extends { id: string }, Reference>(
  recordArbitrary: fc.Arbitrary<Fields>,
  references: readonly Reference[],
): fc.Arbitrary<(Fields & Reference)[]> {
  if (references.length === 0) return fc.constant([]);
  const mergedArbitrary = fc
    .tuple(recordArbitrary, fc.constantFrom(...references))
    .map(([record, reference]) => ({ ...record, ...reference }));
  return fc.uniqueArray(mergedArbitrary, { selector: getId });
}

function createFollowUpsArbitrary(readingIds: string[]): fc.Arbitrary<FollowUp[]> {
  return createReferencingArbitrary(
    fc.record({
      id: fc.uuid(),
      createdAt: timestampArbitrary,
      localDate: localDateArbitrary,
      text: textArbitrary,
    }),
    readingIds.map((readingId) => ({ readingId })),
  );
}

function createComparisonsArbitrary(readingIds: string[]): fc.Arbitrary<Comparison[]> {
  const pairs = readingIds.flatMap((readingAId) =>
    readingIds.map((readingBId) => ({ readingAId, readingBId })),
  );
  return createReferencingArbitrary(
    fc.record({ id: fc.uuid(), note: textArbitrary, createdAt: timestampArbitrary }),
    pairs.filter(({ readingAId, readingBId }) => readingAId !== readingBId),
  );
}

function createActivityArbitrary(
  readingIds: string[],
  comparisonIds: string[],
): fc.Arbitrary<ActivityEvent[]> {
  const references: Omit<ActivityEvent, 'id' | 'localDate'>[] = [
    { type: 'review', refId: 'session-1', stepIndex: null },
    { type: 'practice', refId: 'rune-study', stepIndex: 0 },
    { type: 'practice', refId: 'season-review', stepIndex: 6 },
  ];
  for (const refId of readingIds) {
    references.push({ type: 'cast', refId, stepIndex: null });
    references.push({ type: 'journal_edit', refId, stepIndex: null });
  }
  for (const refId of comparisonIds) references.push({ type: 'compare', refId, stepIndex: null });
  return createReferencingArbitrary(
    fc.record({ id: fc.uuid(), localDate: localDateArbitrary }),
    references,
  );
}

const comparedReadingsArbitrary = fc
  .uniqueArray(createReadingArbitrary('saved'), { selector: getId })
  .chain((readings) =>
    fc.tuple(fc.constant(readings), createComparisonsArbitrary(readings.map(getId))),
  );

/** Generates valid backups in the normalized form that an export has. */
export const backupArbitrary: fc.Arbitrary<Backup> = comparedReadingsArbitrary.chain(
  ([savedReadings, comparisons]) =>
    fc.record({
      version: fc.constant(1),
      exportedAt: timestampArbitrary,
      settings: settingsArbitrary,
      readings: fc
        .array(createReadingArbitrary('in_progress'), { maxLength: 1 })
        .map((drafts) => [...savedReadings, ...drafts]),
      followUps: createFollowUpsArbitrary(savedReadings.map(getId)),
      reviewItems: fc.uniqueArray(reviewItemArbitrary, {
        selector: (item) => item.runeId + item.facet,
      }),
      practiceProgress: fc.uniqueArray(practiceProgressArbitrary, {
        selector: (progress) => progress.practiceId,
      }),
      comparisons: fc.constant(comparisons),
      activity: createActivityArbitrary(savedReadings.map(getId), comparisons.map(getId)),
      dailyRunes: fc
        .uniqueArray(dailyRuneArbitrary, { selector: (dailyRune) => dailyRune.localDate })
        .map((dailyRunes) =>
          [...dailyRunes].sort((left, right) => left.localDate.localeCompare(right.localDate)),
        ),
      runeNotes: fc.uniqueArray(runeNoteArbitrary, { selector: (note) => note.runeId }),
      reviewSessions: fc.uniqueArray(reviewSessionArbitrary, { selector: getId }),
    }),
);
