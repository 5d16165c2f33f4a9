import { screen } from '@testing-library/react-native';

import { listReviewItems } from '@/db/reviewRepository';
import { insertReviewItems } from '@tests/support/learningRecords';
import { launchApp, pressButton, pressControl, setAppState } from '@tests/support/testApp';
import { createTestDevice } from '@tests/support/testDevice';

async function launchWithItems(path, items = []) {
  const device = await createTestDevice();
  await insertReviewItems(device.executor, items);
  await launchApp(device, path);
  return device;
}

async function listCardKeys({ executor }) {
  return (await listReviewItems(executor)).map(({ runeId, facet }) => `${runeId}:${facet}`);
}

describe('the review button of Rune Detail', () => {
  it.each([
    ['Name', ['isa:name']],
    ['Theme', ['isa:theme']],
    ['Name and theme', ['isa:name', 'isa:theme']],
  ])('adds "%s"', async (optionName, expectedKeys) => {
    const device = await launchWithItems('/runes/isa');

    await pressButton('Add to review list');
    await pressControl('radio', optionName);

    expect(await listCardKeys(device)).toEqual(expectedKeys);
  });

  it('removes a listed rune', async () => {
    await launchWithItems('/runes/fehu', [{ runeId: 'fehu', facet: 'theme' }]);

    await pressButton('In your review list: theme');
    await pressButton('Remove from review list');

    expect(screen.getByRole('button', { name: 'Add to review list' })).toBeOnTheScreen();
  });

  it('adds the rune on Retry after a failed write', async () => {
    const device = await launchWithItems('/runes/isa');
    await pressButton('Add to review list');
    device.switches.add('writeFailure');
    await pressControl('radio', 'Name');

    device.switches.delete('writeFailure');
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'In your review list: name' })).toBeOnTheScreen();
  });
});

describe('the review list', () => {
  it('explains adding from a rune when it is empty', async () => {
    await launchWithItems('/review');

    expect(
      screen.getByText(/Open a rune in the Library and choose “Add to review list”/),
    ).toBeOnTheScreen();
  });

  it('adds the chosen facet of a whole aett', async () => {
    const device = await launchWithItems('/review');

    await pressButton('Add an aett');
    await pressControl('radio', 'Themes');
    await pressButton(/^First aett/);

    expect(await listCardKeys(device)).toEqual([
      'fehu:theme',
      'uruz:theme',
      'thurisaz:theme',
      'ansuz:theme',
      'raidho:theme',
      'kenaz:theme',
      'gebo:theme',
      'wunjo:theme',
    ]);
  });

  it('marks an aett that is already listed', async () => {
    await launchWithItems('/review');
    await pressButton('Add an aett');
    await pressButton(/^Third aett/);

    await pressButton('Add an aett');

    expect(screen.getByRole('button', { name: 'Third aett, Already in your list' })).toBeDisabled();
  });

  it('shows when each facet of a rune is due', async () => {
    await launchWithItems('/review', [
      { facet: 'theme', dueDate: '2027-01-12' },
      { facet: 'name' },
    ]);

    expect(
      screen.getByRole('button', { name: 'Fehu. Name, Today. Theme, In 3 days' }),
    ).toBeOnTheScreen();
  });

  it('gives the earliest due date when nothing is due', async () => {
    await launchWithItems('/review', [
      { runeId: 'fehu', dueDate: '2027-01-20' },
      { runeId: 'uruz', dueDate: '2027-01-14' },
    ]);

    expect(screen.getByText('Your next review is in 5 days.')).toBeOnTheScreen();
  });

  it('removes one rune', async () => {
    const device = await launchWithItems('/review', [{ runeId: 'fehu' }, { runeId: 'uruz' }]);

    await pressButton(/^Fehu/);
    await pressButton('Remove from review list');

    expect(await listCardKeys(device)).toEqual(['uruz:name']);
  });

  it.each([
    ['Clear', []],
    ['Cancel', ['fehu:name']],
  ])('applies "%s" in the confirmation to clear it', async (buttonName, expectedKeys) => {
    const device = await launchWithItems('/review', [{ runeId: 'fehu' }]);

    await pressButton('Clear the list');
    await pressButton(buttonName);

    expect(await listCardKeys(device)).toEqual(expectedKeys);
  });
});

describe('the review banner of Today', () => {
  it('opens a session of the due cards', async () => {
    await launchWithItems('/', [{ runeId: 'fehu' }, { runeId: 'uruz', dueDate: '2027-01-10' }]);

    await pressButton(/1 card to review/);

    expect(screen).toHavePathname('/review/session');
  });

  it('is absent when nothing is due', async () => {
    await launchWithItems('/', [{ dueDate: '2027-01-10' }]);

    expect(screen.queryByText(/to review/)).not.toBeOnTheScreen();
  });

  it('appears when the due date arrives', async () => {
    const device = await launchWithItems('/', [{ dueDate: '2027-01-10' }]);

    device.clock.time = '2027-01-10T08:00:00Z';
    await setAppState('active');

    expect(screen.getByText('1 card to review')).toBeOnTheScreen();
  });
});
