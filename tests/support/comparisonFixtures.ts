import { createComparison, listComparisonPage } from '@/db/comparisonRepository';

import { buildStones, buildWriteContext } from './builders';
import { insertReading } from './testDatabase';
import { createTestDevice, type TestDevice } from './testDevice';

/**
 * Creates a Premium device with two readings, "cross" and the later "three". Both hold Laguz as
 * the challenge, reversed in the later one, and Ansuz in different positions.
 */
export async function createDeviceWithTwoReadings({ hasPremium = true } = {}) {
  const device = await createTestDevice({ hasPremium });
  await insertReading(device.executor, {
    id: 'cross',
    localDate: '2026-12-01',
    spreadId: 'cross',
    question: 'Should I move house?',
    stones: buildStones('fehu', 'ansuz', 'laguz', 'uruz', 'isa'),
    reflection: 'I am restless.',
  });
  const [ansuz, laguz, jera] = buildStones('ansuz', 'laguz', 'jera');
  await insertReading(device.executor, {
    id: 'three',
    localDate: '2027-01-05',
    question: 'How is the new town?',
    stones: [ansuz, { ...laguz, reversed: true }, jera],
    reflection: 'I feel settled.',
  });
  return device;
}

export function insertComparison({ executor }: TestDevice, comparisonId = 'saved') {
  return createComparison(
    executor,
    { readingAId: 'cross', readingBId: 'three', note: 'Calmer now.' },
    buildWriteContext({ createId: () => comparisonId }),
  );
}

export async function listComparisonNotes({ executor }: TestDevice) {
  const { items } = await listComparisonPage(executor, null);
  return items.map(({ note }) => note);
}
