import { screen } from '@testing-library/react-native';

import { findDraft } from '@/db/draftRepository';
import { getDigitalDrawCount } from '@/db/drawCounterRepository';
import { selectCastMode } from '@tests/support/castFlow';
import {
  enterText,
  launchApp,
  launchOnNewDevice,
  pressButton,
  pressControl,
} from '@tests/support/testApp';

let device;

beforeEach(async () => {
  device = await launchOnNewDevice('/cast');
  await pressButton(/^Three stones/);
  await selectCastMode(/^Physical stones/);
  await pressControl('radio', 'Fehu');
  await pressButton('Next stone');
});

describe('choosing the same rune twice', () => {
  beforeEach(() => pressControl('radio', 'Fehu, already in this cast'));

  it('shows a message', () => {
    expect(
      screen.getByRole('alert', { name: 'That stone is already in this cast.' }),
    ).toBeOnTheScreen();
  });

  it('leaves the position empty', () => {
    expect(screen.getByLabelText('Position 2, Challenge, no stone yet')).toBeOnTheScreen();
  });
});

describe('a physical cast', () => {
  it('cannot advance from an empty position', () => {
    expect(screen.getByRole('button', { name: 'Next stone' })).toBeDisabled();
  });

  it('stores a reversed stone', async () => {
    await pressControl('radio', 'Laguz');

    await pressControl('radio', 'Reversed');

    expect((await findDraft(device.executor)).stones[1]).toMatchObject({
      runeId: 'laguz',
      reversed: true,
    });
  });

  it('disables Reversed for a non-reversible rune', async () => {
    await pressControl('radio', 'Isa');

    expect(screen.getByRole('radio', { name: 'Reversed' })).toBeDisabled();
  });

  it('swaps two entered stones on request', async () => {
    await pressControl('radio', 'Isa');

    await pressControl('radio', 'Fehu, already in this cast');
    await pressButton('Swap them');

    expect((await findDraft(device.executor)).stones).toMatchObject([
      { runeId: 'isa' },
      { runeId: 'fehu' },
    ]);
  });

  it('stores the chosen rune on Retry after a failed write', async () => {
    device.switches.add('writeFailure');
    await pressControl('radio', 'Isa');
    device.switches.delete('writeFailure');

    await pressButton('Retry');

    expect((await findDraft(device.executor)).stones).toMatchObject([
      { runeId: 'fehu' },
      { runeId: 'isa' },
    ]);
  });
});

describe('a complete physical cast', () => {
  beforeEach(async () => {
    await pressControl('radio', 'Isa');
    await pressButton('Next stone');
    await pressControl('radio', 'Jera');
    await pressButton('Read the stones');
  });

  it('does not count as a digital draw', async () => {
    await pressButton('Save to journal');

    expect(await getDigitalDrawCount(device.executor, '2027-01-09')).toBe(0);
  });

  it('keeps its picked date after a restart', async () => {
    await enterText('Cast on', '2022-03-04');

    await launchApp(device, '/casting');

    expect(screen.getByLabelText('Cast on')).toHaveDisplayValue('2022-03-04');
  });

  it('can be saved under an earlier date', async () => {
    await enterText('Cast on', '2022-03-04');

    await pressButton('Save to journal');

    expect(screen.getByText('Friday, March 4, 2022')).toBeOnTheScreen();
  });
});
