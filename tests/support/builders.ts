import { randomUUID } from 'node:crypto';

import type { FollowUp, Reading, Stone } from '@/domain/reading';
import type { RuneId } from '@/domain/rune';
import type { WriteContext } from '@/domain/writeContext';

export const TEST_TIMESTAMP = '2027-01-09T08:41:00.000Z';
export const TEST_LOCAL_DATE = '2027-01-09';
export const FREE_BILLING_STATUS = { premium: false, plan: null, expiresAt: null };

export function buildWriteContext(overrides: Partial<WriteContext> = {}): WriteContext {
  return {
    timestamp: TEST_TIMESTAMP,
    localDate: TEST_LOCAL_DATE,
    createId: randomUUID,
    ...overrides,
  };
}

/** Builds upright stones at positions 0, 1, 2 and so on. */
export function buildStones(...runeIds: RuneId[]): Stone[] {
  return runeIds.map((runeId, positionIndex) => ({
    positionIndex,
    runeId,
    reversed: false,
    note: null,
  }));
}

export function buildReading(overrides: Partial<Reading> = {}): Reading {
  return {
    id: randomUUID(),
    createdAt: TEST_TIMESTAMP,
    updatedAt: TEST_TIMESTAMP,
    localDate: TEST_LOCAL_DATE,
    spreadId: 'three-stones',
    mode: 'digital',
    status: 'saved',
    question: null,
    stones: buildStones('ansuz', 'laguz', 'jera'),
    reflection: null,
    tags: [],
    revisitOn: null,
    revisitDone: false,
    ...overrides,
  };
}

export function buildReadings(readingCount: number): Reading[] {
  return Array.from({ length: readingCount }, () => buildReading());
}

export function buildFollowUp(readingId: string, overrides: Partial<FollowUp> = {}): FollowUp {
  return {
    id: randomUUID(),
    readingId,
    createdAt: TEST_TIMESTAMP,
    localDate: TEST_LOCAL_DATE,
    text: 'It went better than I feared.',
    ...overrides,
  };
}
