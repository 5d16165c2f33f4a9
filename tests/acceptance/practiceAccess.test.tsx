import { screen } from '@testing-library/react-native';

import { listPracticeProgress } from '@/db/practiceRepository';
import { AUTOSAVE_DEBOUNCE_MS } from '@/state/autosaveQueue';
import {
  COMPLETED_PROGRESS,
  getStoredAnswers,
  launchPractice,
  PRACTICE_PATH,
  SECOND_STEP_PROGRESS,
} from '@tests/support/practiceFlow';
import {
  advanceTime,
  enterText,
  launchOnNewDevice,
  pressButton,
  setAppState,
} from '@tests/support/testApp';
import { TIME_AFTER_GRACE_PERIOD } from '@tests/support/testDevice';

describe('a free user who follows a link to a practice', () => {
  beforeEach(async () => {
    await launchOnNewDevice(PRACTICE_PATH);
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
    await launchPractice(SECOND_STEP_PROGRESS, { isLapsed: true });

    expect(screen.getByLabelText('Your answer to step 1')).toHaveDisplayValue('An open beak');
  });

  it('edits an answer', async () => {
    const device = await launchPractice(SECOND_STEP_PROGRESS, { isLapsed: true });

    await enterText('Your answer to step 1', 'A torch');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getStoredAnswers(device)).toEqual(['A torch']);
  });

  it('deletes the answers', async () => {
    const { executor } = await launchPractice(SECOND_STEP_PROGRESS, { isLapsed: true });

    await pressButton('Delete my answers');
    await pressButton('Delete');

    expect(await listPracticeProgress(executor)).toEqual([]);
  });

  it('cannot open the next step', async () => {
    await launchPractice(SECOND_STEP_PROGRESS, { isLapsed: true });

    expect(screen.getByText('The next steps need Premium')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/step 2/)).not.toBeOnTheScreen();
  });

  it('cannot start again', async () => {
    await launchPractice(COMPLETED_PROGRESS, { isLapsed: true });

    expect(screen.getByText('Starting again needs Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start again' })).not.toBeOnTheScreen();
  });
});

describe('Premium that ends while a practice is open', () => {
  it.each([
    [['Begin'], null],
    [['Next step'], SECOND_STEP_PROGRESS],
    [['Start again', 'Erase and restart'], COMPLETED_PROGRESS],
  ])('opens the plans instead of running %j', async (buttonNames, progress) => {
    const device = await launchPractice(progress);
    const initialProgress = await listPracticeProgress(device.executor);
    device.clock.time = TIME_AFTER_GRACE_PERIOD;

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(screen).toHavePathname('/plans');
    expect(await listPracticeProgress(device.executor)).toEqual(initialProgress);
  });

  it('keeps the answer that was being typed', async () => {
    const device = await launchPractice(SECOND_STEP_PROGRESS);
    await enterText('Your answer to step 2', 'A cold morning');

    device.clock.time = TIME_AFTER_GRACE_PERIOD;
    await setAppState('active');

    expect(await getStoredAnswers(device)).toEqual(['An open beak', 'A cold morning']);
  });
});
