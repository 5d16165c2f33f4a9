import { screen } from '@testing-library/react-native';

import { findDraft } from '@/db/draftRepository';
import { findReading } from '@/db/readingRepository';
import { buildStones } from '@tests/support/builders';
import { enterText, launchApp, pressButton, setAppState } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function launchWithDraft(stones, path = '/casting') {
  await insertReading(device.executor, { id: 'draft', status: 'in_progress', stones });
  await launchApp(device, path);
}

async function pressButtonThenRetry(name) {
  device.switches.add('writeFailure');
  await pressButton(name);
  device.switches.delete('writeFailure');
  await pressButton('Retry');
}

describe('with an unfinished cast', () => {
  beforeEach(() => launchWithDraft(buildStones('fehu'), '/cast'));

  it('the Cast tab is marked', () => {
    expect(screen.getByRole('tab', { name: 'Cast, Unfinished cast' })).toBeOnTheScreen();
  });

  it('choosing a spread offers to resume it', async () => {
    await pressButton(/^Single stone/);

    await pressButton('Resume it');

    expect(screen.getByLabelText('Position 1, Situation, Fehu')).toBeOnTheScreen();
  });

  it('choosing a spread offers to replace it', async () => {
    await pressButton(/^Single stone/);

    await pressButton('Discard and start anew');

    expect(await findDraft(device.executor)).toMatchObject({ spreadId: 'single', stones: [] });
  });

  it('discarding it deletes it', async () => {
    await pressButton(/^Resume/);

    await pressButton('Discard this cast');
    await pressButton('Discard');

    expect(await findDraft(device.executor)).toBeNull();
  });
});

describe('the question', () => {
  beforeEach(() => launchWithDraft([]));

  it('is kept when the app quits before Continue', async () => {
    await enterText('Your question', 'Half a thou');
    await setAppState('background');

    await launchApp(device, '/casting');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Half a thou');
  });

  it('can have 500 code points', async () => {
    await enterText('Your question', '🌿'.repeat(500));

    await pressButton('Continue');

    expect(await findDraft(device.executor)).toMatchObject({ question: '🌿'.repeat(500) });
  });

  describe('over the limit', () => {
    beforeEach(() => enterText('Your question', 'a'.repeat(512)));

    it('says how much is over', () => {
      expect(screen.getByRole('alert', { name: /^12 characters too many/ })).toBeOnTheScreen();
    });

    it('cannot be submitted', () => {
      expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    });

    it('is not truncated when the user declines to leave', async () => {
      await pressButton('Close');
      await pressButton('Stay');

      expect(screen.getByLabelText('Your question')).toHaveDisplayValue('a'.repeat(512));
    });

    it('does not block discarding the cast', async () => {
      await pressButton('Discard this cast');
      await pressButton('Discard');

      expect(screen).toHavePathname('/');
    });

    it('lets the user leave after confirming', async () => {
      await pressButton('Close');
      await pressButton('Leave');

      expect(screen).toHavePathname('/');
    });
  });
});

describe('Retry after a failed write', () => {
  it('stores the spread', async () => {
    await launchApp(device, '/cast');

    await pressButtonThenRetry(/^The thread/);

    expect(await findDraft(device.executor)).toMatchObject({ spreadId: 'timeline' });
  });

  it('stores the question', async () => {
    await launchWithDraft([]);
    await enterText('Your question', 'What now?');

    await pressButtonThenRetry('Continue');

    expect(await findDraft(device.executor)).toMatchObject({ question: 'What now?' });
  });

  it('stores the mode', async () => {
    await launchWithDraft([]);
    await pressButton('Continue without a question');

    await pressButtonThenRetry(/^Physical stones/);

    expect(await findDraft(device.executor)).toMatchObject({ mode: 'physical' });
  });

  it('saves the reading with the same stones', async () => {
    const stones = buildStones('fehu', 'isa', 'jera');
    await launchWithDraft(stones);

    await pressButtonThenRetry('Save to journal');

    expect(await findReading(device.executor, 'draft')).toMatchObject({ stones });
  });
});
