import { getSpread } from '@/content/spreadCatalog';
import { drawRune, pickRandomItem, type RandomUint32Generator } from '@/domain/draw';
import { LANGUAGES, type Language } from '@/domain/language';
import { addToLocalDate, toUtcNoon, type LocalDate } from '@/domain/localDate';
import type { FollowUp, Reading, Stone } from '@/domain/reading';
import { SPREAD_IDS, type SpreadId } from '@/domain/spread';

import {
  generateParagraph,
  generateQuestion,
  generateReflection,
  generateSentence,
  generateTags,
} from './generateText';
import { generateUuid, pickBoolean, pickInteger } from './seededRandom';

const READINGS_PER_DAY = 3;

const LAST_READING_UTC_HOUR = 19;
const HOURS_BETWEEN_READINGS = 6;

const COMMON_SPREAD_IDS: readonly SpreadId[] = ['single', 'three-stones', 'timeline'];

const PROBABILITIES = {
  commonSpread: 0.6,
  physicalMode: 0.3,
  question: 0.85,
  reflection: 0.8,
  stoneNote: 0.08,
  followUp: 0.15,
};

const FOLLOW_UP_DELAYS_IN_DAYS = [3, 21];

// Fixed intervals give five pending revisits at any size: two upcoming, one due and two overdue.
const READINGS_PER_REVISIT = 9;
const REVISIT_DELAY_IN_DAYS = 7;
const PENDING_REVISIT_COUNT = 5;

type GeneratedReading = {
  reading: Reading;
  followUps: FollowUp[];
};

/** Generates one saved reading. `readingIndex` counts back from 0, the last reading of yesterday. */
export function generateReading(
  readingIndex: number,
  today: LocalDate,
  getRandomUint32: RandomUint32Generator,
): GeneratedReading {
  const id = generateUuid(getRandomUint32);
  const language = pickRandomItem(LANGUAGES, getRandomUint32);
  const spreadId = pickSpreadId(getRandomUint32);
  const { localDate, createdAt } = generateCastTime(readingIndex, today, getRandomUint32);
  const hasQuestion = pickBoolean(PROBABILITIES.question, getRandomUint32);
  const hasReflection = pickBoolean(PROBABILITIES.reflection, getRandomUint32);

  const followUps = pickFollowUpDates(localDate, today, getRandomUint32).map((followUpDate) => ({
    id: generateUuid(getRandomUint32),
    readingId: id,
    createdAt: toUtcNoon(followUpDate).toISOString(),
    localDate: followUpDate,
    text: generateParagraph(language, getRandomUint32),
  }));

  const reading: Reading = {
    id,
    createdAt,
    updatedAt: followUps.at(-1)?.createdAt ?? createdAt,
    localDate,
    spreadId,
    mode: pickBoolean(PROBABILITIES.physicalMode, getRandomUint32) ? 'physical' : 'digital',
    status: 'saved',
    question: hasQuestion ? generateQuestion(language, getRandomUint32) : null,
    stones: generateStones(spreadId, language, getRandomUint32),
    reflection: hasReflection ? generateReflection(language, getRandomUint32) : null,
    tags: generateTags(language, getRandomUint32),
    ...getRevisit(readingIndex, localDate),
  };
  return { reading, followUps };
}

function pickSpreadId(getRandomUint32: RandomUint32Generator): SpreadId {
  const isCommon = pickBoolean(PROBABILITIES.commonSpread, getRandomUint32);
  return pickRandomItem(isCommon ? COMMON_SPREAD_IDS : SPREAD_IDS, getRandomUint32);
}

function generateCastTime(
  readingIndex: number,
  today: LocalDate,
  getRandomUint32: RandomUint32Generator,
): Pick<Reading, 'localDate' | 'createdAt'> {
  const daysAgo = 1 + Math.floor(readingIndex / READINGS_PER_DAY);
  const localDate = addToLocalDate(today, { days: -daysAgo });
  const hour = LAST_READING_UTC_HOUR - HOURS_BETWEEN_READINGS * (readingIndex % READINGS_PER_DAY);
  const instant = toUtcNoon(localDate);
  instant.setUTCHours(hour, pickInteger(0, 59, getRandomUint32));
  return { localDate, createdAt: instant.toISOString() };
}

function generateStones(
  spreadId: SpreadId,
  language: Language,
  getRandomUint32: RandomUint32Generator,
): Stone[] {
  const stones: Stone[] = [];
  for (const { index } of getSpread(spreadId).positions) {
    const excludedRuneIds = stones.map((stone) => stone.runeId);
    const hasNote = pickBoolean(PROBABILITIES.stoneNote, getRandomUint32);
    stones.push({
      positionIndex: index,
      ...drawRune(getRandomUint32, { excludedRuneIds, reversalsEnabled: true }),
      note: hasNote ? generateSentence(language, getRandomUint32) : null,
    });
  }
  return stones;
}

function pickFollowUpDates(
  readingDate: LocalDate,
  today: LocalDate,
  getRandomUint32: RandomUint32Generator,
): LocalDate[] {
  return FOLLOW_UP_DELAYS_IN_DAYS.filter(() => pickBoolean(PROBABILITIES.followUp, getRandomUint32))
    .map((days) => addToLocalDate(readingDate, { days }))
    .filter((followUpDate) => followUpDate < today);
}

function getRevisit(
  readingIndex: number,
  readingDate: LocalDate,
): Pick<Reading, 'revisitOn' | 'revisitDone'> {
  if (readingIndex % READINGS_PER_REVISIT !== 0) return { revisitOn: null, revisitDone: false };
  return {
    revisitOn: addToLocalDate(readingDate, { days: REVISIT_DELAY_IN_DAYS }),
    revisitDone: readingIndex >= PENDING_REVISIT_COUNT * READINGS_PER_REVISIT,
  };
}
