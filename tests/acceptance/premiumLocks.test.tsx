import { screen } from '@testing-library/react-native';

import { incrementDigitalDrawCount } from '@/db/drawCounterRepository';
import { countSavedReadings } from '@/db/journalRepository';
import { drawStones, saveCast, selectCastMode } from '@tests/support/castFlow';
import { launchApp, launchOnNewDevice, pressButton, pressControl } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice, TIME_AFTER_GRACE_PERIOD } from '@tests/support/testDevice';

const LIMIT_TITLE = 'No digital draws left today';

async function startCastAtDrawLimit() {
  const device = await createTestDevice();
  for (let index = 0; index < 3; index += 1) {
    await incrementDigitalDrawCount(device.executor, '2027-01-09');
  }
  await launchApp(device, '/cast');
  await pressButton(/^Single stone/);
  return device;
}

describe('the daily limit of the free plan', () => {
  it('answers a fourth digital cast with a message and a link to Plans', async () => {
    await launchOnNewDevice('/cast');
    for (let index = 0; index < 3; index += 1) {
      await pressButton(/^Single stone/);
      await selectCastMode(/^Digital draw/);
      await drawStones('first');
      await saveCast();
      await pressButton('Back');
    }

    await pressButton(/^Single stone/);
    await selectCastMode(/^Digital draw/);

    expect(screen.getByRole('heading', { name: LIMIT_TITLE })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });

  it('still allows a physical cast', async () => {
    const device = await startCastAtDrawLimit();

    await selectCastMode(/^Physical stones/);
    await pressControl('radio', 'Fehu');
    await saveCast();

    expect(await countSavedReadings(device.executor)).toBe(1);
  });

  it('is lifted by a purchase from its message', async () => {
    await startCastAtDrawLimit();
    await selectCastMode(/^Digital draw/);
    await pressButton('See plans');
    await pressButton('Continue');

    await pressButton(/^Digital draw, Unlimited/);

    expect(screen.getByRole('button', { name: 'Draw the first stone' })).toBeOnTheScreen();
  });
});

describe('a Premium spread', () => {
  it('is locked on the free plan and opens Plans', async () => {
    await launchOnNewDevice('/cast');

    await pressButton(/^The cross, .*, needs Premium$/);

    expect(screen).toHavePathname('/plans');
    expect(screen.getByText('The cross is a Premium spread')).toBeOnTheScreen();
  });

  it('can be cast after a purchase', async () => {
    const device = await launchOnNewDevice('/cast');
    await pressButton(/^The cross/);
    await pressButton('Continue');

    await pressButton(/^The cross/);
    await selectCastMode(/^Digital draw/);
    await drawStones('first', 'second', 'third', 'fourth', 'fifth');
    await saveCast();

    expect(await countSavedReadings(device.executor)).toBe(1);
  });

  it('can be finished after Premium lapses', async () => {
    const device = await launchOnNewDevice('/cast', { hasPremium: true });
    await pressButton(/^The cross/);
    await selectCastMode(/^Digital draw/);
    await drawStones('first', 'second');
    device.clock.time = TIME_AFTER_GRACE_PERIOD;
    await launchApp(device);

    await pressButton(/^Resume/);
    await drawStones('third', 'fourth', 'fifth');
    await saveCast();

    expect(await countSavedReadings(device.executor)).toBe(1);
  });
});

describe('offline, a plan that expired on 8 February at 08:41', () => {
  it.each([
    ['2027-02-15T08:40:59.999Z', '/casting'],
    ['2027-02-15T08:41:00.000Z', '/plans'],
  ])('at %s leads from a Premium spread to %s', async (time, expectedPathname) => {
    const device = await createTestDevice({ hasPremium: true });
    device.switches.add('billingOffline');
    device.clock.time = time;
    await launchApp(device, '/cast');

    await pressButton(/^The cross/);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('a deep link on the free plan', () => {
  it('does not start a Premium spread', async () => {
    await launchOnNewDevice('/casting?spreadId=cross');

    expect(screen.getByRole('heading', { name: 'No cast in progress' })).toBeOnTheScreen();
  });

  it('does not open a new comparison', async () => {
    const device = await createTestDevice();
    await insertReading(device.executor, { id: 'first' });
    await insertReading(device.executor, { id: 'second' });

    await launchApp(device, '/compare?readingId=first');

    expect(screen.getByText('New comparisons need Premium')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search your journal')).toBeNull();
  });
});
