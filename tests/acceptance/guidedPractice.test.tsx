import { screen } from '@testing-library/react-native';

import { AUTOSAVE_DEBOUNCE_MS } from '@/state/autosaveQueue';
import { listActivityEvents } from '@tests/support/learningRecords';
import {
  COMPLETED_PROGRESS,
  getStoredAnswers,
  launchPractice,
  PRACTICE_PATH,
  SECOND_STEP_PROGRESS,
} from '@tests/support/practiceFlow';
import { advanceTime, enterText, launchApp, pressButton } from '@tests/support/testApp';

function expectStep(stepNumber) {
  expect(screen.getByRole('progressbar', { name: `Step ${stepNumber} of 7` })).toBeOnTheScreen();
}

describe('a guided practice', () => {
  it('is listed with its progress', async () => {
    await launchPractice(SECOND_STEP_PROGRESS, { path: '/practices' });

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
    const { executor } = await launchPractice(SECOND_STEP_PROGRESS);

    await pressButton('Next step');

    expect(await listActivityEvents(executor)).toMatchObject([
      { type: 'practice', refId: 'rune-study', stepIndex: 1 },
    ]);
  });

  it('advances one step on a double tap', async () => {
    await launchPractice(SECOND_STEP_PROGRESS);

    await pressButton('Next step');
    await pressButton('Next step');

    expectStep(3);
  });

  it('resumes at the furthest step after a restart of the app', async () => {
    const device = await launchPractice(SECOND_STEP_PROGRESS);
    await pressButton('Next step');
    await pressButton('Previous');

    await launchApp(device, PRACTICE_PATH);

    expectStep(3);
  });

  it('saves an answer as it is typed', async () => {
    const device = await launchPractice(SECOND_STEP_PROGRESS);

    await enterText('Your answer to step 2', 'A cold morning');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getStoredAnswers(device)).toEqual(['An open beak', 'A cold morning']);
  });

  it('shows an answer again on going back to its step', async () => {
    await launchPractice(SECOND_STEP_PROGRESS);
    await enterText('Your answer to step 2', 'A cold morning');
    await pressButton('Next step');

    await pressButton('Previous');

    expect(screen.getByLabelText('Your answer to step 2')).toHaveDisplayValue('A cold morning');
  });

  it('stays on the step, with its text, when the answer cannot be saved', async () => {
    const device = await launchPractice(SECOND_STEP_PROGRESS);
    device.switches.add('writeFailure');
    await enterText('Your answer to step 2', 'A cold morning');

    await pressButton('Next step');

    expect(screen.getByText('Your text is not saved yet.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer to step 2')).toHaveDisplayValue('A cold morning');
  });

  it('finishes on a page of all the answers', async () => {
    await launchPractice({ ...COMPLETED_PROGRESS, completed: false });
    await enterText('Your answer to step 7', 'A small light');

    await pressButton('Finish');

    const answers = screen
      .getAllByLabelText(/^Your answer to step/)
      .map(({ props }) => props.value);
    expect(answers).toEqual(['An open beak', '', '', '', '', '', 'A small light']);
  });

  it('returns to the step from the answers so far', async () => {
    await launchPractice(SECOND_STEP_PROGRESS);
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
    await launchPractice(COMPLETED_PROGRESS);

    await pressButton('Start again');
    await pressButton('Erase and restart');

    expectStep(1);
    expect(screen.getByLabelText('Your answer to step 1')).toHaveDisplayValue('');
  });

  it('keeps the answers when it is cancelled', async () => {
    const device = await launchPractice(COMPLETED_PROGRESS);

    await pressButton('Start again');
    await pressButton('Cancel');

    expect(await getStoredAnswers(device)).toEqual(['An open beak']);
  });

  it('also erases text whose save was pending', async () => {
    const device = await launchPractice(COMPLETED_PROGRESS);
    await enterText('Your answer to step 3', 'A late thought');

    await pressButton('Start again');
    await pressButton('Erase and restart');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getStoredAnswers(device)).toEqual([]);
  });
});
