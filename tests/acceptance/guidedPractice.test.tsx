import { screen } from '@testing-library/react-native';

import { listPracticeProgress } from '@/db/practiceRepository';
import { AUTOSAVE_DEBOUNCE_MS } from '@/state/autosaveQueue';
import { ENTER_DURATION_MS } from '@/theme/metrics';
import { insertPracticeProgress, listActivityEvents } from '@tests/support/learningRecords';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  setAppState,
} from '@tests/support/testApp';
import { createTestDevice } from '@tests/support/testDevice';

const PRACTICE_PATH = '/practices/rune-study';
const AFTER_GRACE_PERIOD = '2027-03-01T08:00:00Z';
const AT_SECOND_STEP = { currentStep: 1, stepAnswers: ['An open beak'] };
const COMPLETED = { currentStep: 6, completed: true, stepAnswers: ['An open beak'] };

async function launchPractice(progress, { isLapsed = false, path = PRACTICE_PATH } = {}) {
  const device = await createTestDevice({ hasPremium: true });
  if (progress !== null) await insertPracticeProgress(device.executor, progress);
  if (isLapsed) device.clock.time = AFTER_GRACE_PERIOD;
  await launchApp(device, path);
  await advanceTime(ENTER_DURATION_MS);
  return device;
}

async function getStoredAnswers({ executor }) {
  const [progress] = await listPracticeProgress(executor);
  return progress.stepAnswers;
}

function expectStep(stepNumber) {
  expect(screen.getByRole('progressbar', { name: `Step ${stepNumber} of 7` })).toBeOnTheScreen();
}

describe('a guided practice', () => {
  it('is listed with its progress', async () => {
    await launchPractice(AT_SECOND_STEP, { path: '/practices' });

    expect(
      screen.getByRole('button', { name: /^Getting to know a rune.*Step 2 of 7$/ }),
    ).toBeOnTheScreen();
  });

  it('begins at its first step', async () => {
    await launchPractice(null);

    await pressButton('Begin');

    expectStep(1);
  });

  it('records a completed step in the history', async () => {
    const { executor } = await launchPractice(AT_SECOND_STEP);

    await pressButton('Next step');

    expect(await listActivityEvents(executor)).toMatchObject([
      { type: 'practice', refId: 'rune-study', stepIndex: 1 },
    ]);
  });

  it('advances one step on a double tap', async () => {
    await launchPractice(AT_SECOND_STEP);

    await pressButton('Next step');
    await pressButton('Next step');

    expectStep(3);
  });

  it('resumes at the furthest step after a restart of the app', async () => {
    const device = await launchPractice(AT_SECOND_STEP);
    await pressButton('Next step');
    await pressButton('Previous');

    await launchApp(device, PRACTICE_PATH);

    expectStep(3);
  });

  it('saves an answer as it is typed', async () => {
    const device = await launchPractice(AT_SECOND_STEP);

    await enterText('Your answer to step 2', 'A cold morning');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getStoredAnswers(device)).toEqual(['An open beak', 'A cold morning']);
  });

  it('shows an answer again on going back to its step', async () => {
    await launchPractice(AT_SECOND_STEP);
    await enterText('Your answer to step 2', 'A cold morning');
    await pressButton('Next step');

    await pressButton('Previous');

    expect(screen.getByLabelText('Your answer to step 2')).toHaveDisplayValue('A cold morning');
  });

  it('stays on the step, with its text, when the answer cannot be saved', async () => {
    const device = await launchPractice(AT_SECOND_STEP);
    device.switches.add('writeFailure');
    await enterText('Your answer to step 2', 'A cold morning');

    await pressButton('Next step');

    expect(screen.getByText('Your text is not saved yet.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer to step 2')).toHaveDisplayValue('A cold morning');
  });

  it('finishes on a page of all the answers', async () => {
    await launchPractice({ ...COMPLETED, completed: false });
    await enterText('Your answer to step 7', 'A small light');

    await pressButton('Finish');

    const answers = screen
      .getAllByLabelText(/^Your answer to step/)
      .map(({ props }) => props.value);
    expect(answers).toEqual(['An open beak', '', '', '', '', '', 'A small light']);
  });

  it('returns to the step from the answers so far', async () => {
    await launchPractice(AT_SECOND_STEP);
    await pressButton('Your answers');

    await pressButton('Back to step 2');

    expectStep(2);
  });

  it('is not found for an unknown id', async () => {
    await launchPractice(null, { path: '/practices/unknown' });

    expect(screen.getByRole('heading', { name: 'This page is not here' })).toBeOnTheScreen();
  });
});

describe('starting a practice again', () => {
  it('returns to a blank first step', async () => {
    await launchPractice(COMPLETED);

    await pressButton('Start again');
    await pressButton('Erase and restart');

    expectStep(1);
    expect(screen.getByLabelText('Your answer to step 1')).toHaveDisplayValue('');
  });

  it('keeps the answers when it is cancelled', async () => {
    const device = await launchPractice(COMPLETED);

    await pressButton('Start again');
    await pressButton('Cancel');

    expect(await getStoredAnswers(device)).toEqual(['An open beak']);
  });

  it('also erases text whose save was pending', async () => {
    const device = await launchPractice(COMPLETED);
    await enterText('Your answer to step 3', 'A late thought');

    await pressButton('Start again');
    await pressButton('Erase and restart');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getStoredAnswers(device)).toEqual([]);
  });
});

describe('a free user who follows a link to a practice', () => {
  beforeEach(async () => {
    await launchApp(await createTestDevice(), PRACTICE_PATH);
  });

  it('sees the titles of its steps', () => {
    expect(screen.getByText('Look at the shape')).toBeOnTheScreen();
  });

  it('cannot begin it', () => {
    expect(screen.getByText('Guided practices come with Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Begin' })).not.toBeOnTheScreen();
  });

  it('can open the plans', async () => {
    await pressButton('See plans');

    expect(screen).toHavePathname('/plans');
  });
});

describe('a lapsed user', () => {
  it('reads the answers', async () => {
    await launchPractice(AT_SECOND_STEP, { isLapsed: true });

    expect(screen.getByLabelText('Your answer to step 1')).toHaveDisplayValue('An open beak');
  });

  it('edits an answer', async () => {
    const device = await launchPractice(AT_SECOND_STEP, { isLapsed: true });

    await enterText('Your answer to step 1', 'A torch');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getStoredAnswers(device)).toEqual(['A torch']);
  });

  it('deletes the answers', async () => {
    const { executor } = await launchPractice(AT_SECOND_STEP, { isLapsed: true });

    await pressButton('Delete my answers');
    await pressButton('Delete');

    expect(await listPracticeProgress(executor)).toEqual([]);
  });

  it('cannot open the next step', async () => {
    await launchPractice(AT_SECOND_STEP, { isLapsed: true });

    expect(screen.getByText('The next steps need Premium')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/step 2/)).not.toBeOnTheScreen();
  });

  it('cannot start again', async () => {
    await launchPractice(COMPLETED, { isLapsed: true });

    expect(screen.getByText('Starting again needs Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start again' })).not.toBeOnTheScreen();
  });
});

describe('Premium that ends while a practice is open', () => {
  it.each([
    [['Begin'], null],
    [['Next step'], AT_SECOND_STEP],
    [['Start again', 'Erase and restart'], COMPLETED],
  ])('opens the plans instead of running %j', async (buttonNames, progress) => {
    const device = await launchPractice(progress);
    const initialProgress = await listPracticeProgress(device.executor);
    device.clock.time = AFTER_GRACE_PERIOD;

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(screen).toHavePathname('/plans');
    expect(await listPracticeProgress(device.executor)).toEqual(initialProgress);
  });

  it('keeps the answer that was being typed', async () => {
    const device = await launchPractice(AT_SECOND_STEP);
    await enterText('Your answer to step 2', 'A cold morning');

    device.clock.time = AFTER_GRACE_PERIOD;
    await setAppState('active');

    expect(await getStoredAnswers(device)).toEqual(['An open beak', 'A cold morning']);
  });
});
