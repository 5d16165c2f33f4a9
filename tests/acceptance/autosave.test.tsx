import { fireEvent, screen } from '@testing-library/react-native';

import * as spreadCatalog from '@/content/spreadCatalog';
import { listFollowUps } from '@/db/followUpRepository';
import { findReading } from '@/db/readingRepository';
import { AUTOSAVE_DEBOUNCE_MS } from '@/state/autosaveQueue';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  setAppState,
} from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

const FLUSH_TRIGGERS = [
  ['going back', () => pressButton('Back')],
  ['going to the background', () => setAppState('background')],
];

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await insertReading(device.executor, { id: 'reading', question: 'What now?' });
  await launchApp(device, '/journal');
  await pressButton(/^What now/);
});

async function getStoredReflection() {
  return (await findReading(device.executor, 'reading')).reflection;
}

describe('a reflection', () => {
  beforeEach(() => enterText('Your reflection', 'Ask first'));

  it('is stored after the debounce', async () => {
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getStoredReflection()).toBe('Ask first');
  });

  it('is stored on blur', async () => {
    fireEvent(screen.getByLabelText('Your reflection'), 'blur');
    await advanceTime();

    expect(await getStoredReflection()).toBe('Ask first');
  });

  it.each(FLUSH_TRIGGERS)(
    'is stored on %s before the debounce ends',
    async (_description, triggerFlush) => {
      await triggerFlush();

      expect(await getStoredReflection()).toBe('Ask first');
    },
  );

  it('is not reported as saved before it is stored', () => {
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('is reported as saved once it is stored', async () => {
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('shows in the journal on return', async () => {
    await pressButton('Back');

    expect(screen.getByText('Ask first')).toBeOnTheScreen();
  });

  it('is stored without U+0000', async () => {
    await enterText('Your reflection', 'Ask\0 first');

    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getStoredReflection()).toBe('Ask first');
  });

  it('does not re-render the reading on a keystroke or its save', async () => {
    // Reopening the reading verifies that the spy on `getSpread` detects a render.
    await pressButton('Back');
    const getSpread = jest.spyOn(spreadCatalog, 'getSpread');
    await pressButton(/^What now/);
    expect(getSpread).toHaveBeenCalled();
    getSpread.mockClear();

    await enterText('Your reflection', 'Ask first.');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(getSpread).not.toHaveBeenCalled();
  });

  it('follows an edit made on a second screen of the same reading', async () => {
    await pressControl('link', /Ansuz/);
    await pressButton(/^My readings with this rune/);
    await pressButton(/^What now/);

    await enterText('Your reflection', 'Listen first');
    for (let screenCount = 0; screenCount < 3; screenCount += 1) await pressButton('Back');

    expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue('Listen first');
  });
});

describe('a reflection whose save fails', () => {
  beforeEach(async () => {
    device.switches.add('writeFailure');
    await enterText('Your reflection', 'Ask first');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);
  });

  it('shows an error', () => {
    expect(screen.getByRole('alert', { name: 'Your text is not saved yet.' })).toBeOnTheScreen();
  });

  it('is stored on Retry', async () => {
    device.switches.delete('writeFailure');

    await pressButton('Retry');

    expect(await getStoredReflection()).toBe('Ask first');
  });

  it('shares one leave dialog with a half-typed tag', async () => {
    await pressButton('Add a tag');
    await enterText('New tag', 'wo');

    await pressButton('Back');

    expect(
      screen.getAllByText('Leave without saving?', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  it('can still be retried after leaving', async () => {
    await pressButton('Back');
    await pressButton('Leave');
    device.switches.delete('writeFailure');

    await pressButton('Retry');

    expect(await getStoredReflection()).toBe('Ask first');
  });

  it('is back in its field when the reading is reopened', async () => {
    await pressButton('Back');
    await pressButton('Leave');

    await pressButton(/^What now/);

    expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue('Ask first');
  });
});

describe('a half-written follow-up', () => {
  it.each(FLUSH_TRIGGERS)(
    'is stored on %s before the debounce ends',
    async (_description, triggerFlush) => {
      await pressButton('Add a follow-up');
      await enterText(/^Follow-up of/, 'It went bet');

      await triggerFlush();

      expect(await listFollowUps(device.executor, ['reading'])).toMatchObject([
        { text: 'It went bet', localDate: '2027-01-09' },
      ]);
    },
  );
});

describe('a stone note', () => {
  it('is stored with its stone', async () => {
    await pressButton('Add a note on Laguz');

    await enterText('Your note on Laguz', 'The tide');
    await pressButton('Back');

    const { stones } = await findReading(device.executor, 'reading');
    expect(stones.map(({ note }) => note)).toEqual([null, 'The tide', null]);
  });
});
