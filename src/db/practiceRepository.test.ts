import { buildWriteContext } from '@tests/support/builders';
import { insertPracticeProgress, listActivityEvents } from '@tests/support/learningRecords';
import { openTestExecutor } from '@tests/support/testDatabase';

import {
  completePracticeStep,
  deletePracticeProgress,
  listPracticeProgress,
  savePracticeAnswer,
  startPractice,
} from './practiceRepository';

const practiceId = 'rune-study';
const context = buildWriteContext({ timestamp: '2027-01-09T12:00:00.000Z' });
let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
  await insertPracticeProgress(executor, { practiceId, currentStep: 1, stepAnswers: ['first'] });
});

describe('startPractice', () => {
  it('replaces existing progress', async () => {
    await startPractice(executor, practiceId, context);

    expect(await listPracticeProgress(executor)).toEqual([
      {
        practiceId: 'rune-study',
        currentStep: 0,
        completed: false,
        stepAnswers: [],
        updatedAt: '2027-01-09T12:00:00.000Z',
      },
    ]);
  });

  it('leaves the other practices unchanged', async () => {
    await startPractice(executor, 'season-review', context);

    expect(await listPracticeProgress(executor)).toMatchObject([
      { practiceId: 'rune-study', stepAnswers: ['first'] },
      { practiceId: 'season-review', stepAnswers: [] },
    ]);
  });
});

describe('savePracticeAnswer', () => {
  it('stores quotes, line breaks and emoji unchanged', async () => {
    const answer = `L'été\n"]; -- 🌿`;

    await savePracticeAnswer(executor, { practiceId, stepIndex: 1, answer }, context);

    expect(await listPracticeProgress(executor)).toMatchObject([
      { stepAnswers: ['first', answer] },
    ]);
  });

  it('records no event', async () => {
    await savePracticeAnswer(executor, { practiceId, stepIndex: 1, answer: 'second' }, context);

    expect(await listActivityEvents(executor)).toEqual([]);
  });

  it('does not restore deleted progress', async () => {
    await deletePracticeProgress(executor, practiceId);

    await savePracticeAnswer(executor, { practiceId, stepIndex: 0, answer: 'late' }, context);

    expect(await listPracticeProgress(executor)).toEqual([]);
  });
});

describe('completePracticeStep', () => {
  it('records an event with the practice and the step', async () => {
    await completePracticeStep(executor, { practiceId, stepIndex: 1 }, context);

    expect(await listActivityEvents(executor)).toMatchObject([
      { type: 'practice', refId: 'rune-study', stepIndex: 1, localDate: '2027-01-09' },
    ]);
  });

  it('records no event for a step that is already completed', async () => {
    await completePracticeStep(executor, { practiceId, stepIndex: 0 }, context);

    expect(await listActivityEvents(executor)).toEqual([]);
  });

  it('advances once when it is called twice for one step', async () => {
    await completePracticeStep(executor, { practiceId, stepIndex: 1 }, context);
    await completePracticeStep(executor, { practiceId, stepIndex: 1 }, context);

    expect(await listPracticeProgress(executor)).toMatchObject([{ currentStep: 2 }]);
  });

  it('rejects a step after the current one', async () => {
    await expect(
      completePracticeStep(executor, { practiceId, stepIndex: 2 }, context),
    ).rejects.toThrow('stepIndex 2 is not the current step of practiceId "rune-study"');
  });
});

describe('deletePracticeProgress', () => {
  it('keeps the events of the completed steps', async () => {
    await completePracticeStep(executor, { practiceId, stepIndex: 1 }, context);

    await deletePracticeProgress(executor, practiceId);

    expect(await listActivityEvents(executor)).toHaveLength(1);
  });
});
