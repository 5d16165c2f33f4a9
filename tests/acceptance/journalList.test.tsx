import { screen } from '@testing-library/react-native';

import { buildStones } from '@tests/support/builders';
import { deleteOpenReading, searchJournal } from '@tests/support/journalFlow';
import { enterText, launchApp, pressButton, pressControl, selectTab } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function listQuestions() {
  return screen.queryAllByText(/^About /).map((text) => text.props.children);
}

describe('a journal without readings', () => {
  it('invites a first cast', async () => {
    await launchApp(device, '/journal');

    expect(
      screen.getByRole('heading', { name: 'No readings yet — start a cast' }),
    ).toBeOnTheScreen();
  });
});

describe('a journal with readings', () => {
  beforeEach(async () => {
    await insertReading(device.executor, {
      question: 'About été',
      localDate: '2026-07-01',
      spreadId: 'single',
      stones: buildStones('fehu'),
    });
    await insertReading(device.executor, { question: 'About work', tags: ['work'] });
    await launchApp(device, '/journal');
  });

  it('lists them newest first', () => {
    expect(listQuestions()).toEqual(['About work', 'About été']);
  });

  it('searches them', async () => {
    await searchJournal('ETE');

    expect(listQuestions()).toEqual(['About été']);
  });

  it('says when nothing matches', async () => {
    await searchJournal('zzz');

    expect(screen.getByRole('heading', { name: 'Nothing matches' })).toBeOnTheScreen();
  });

  it.each([
    ['Tag', 'work, 1 reading', 'About work'],
    ['Spread', 'Single stone', 'About été'],
    ['Rune', 'Fehu', 'About été'],
  ])('filters by %s', async (chipName, optionName, expected) => {
    await pressButton(chipName);

    await pressControl('radio', optionName);

    expect(listQuestions()).toEqual([expected]);
  });

  it('filters by a date range', async () => {
    await pressButton('Dates');
    await enterText('From', '2026-07-01');
    await enterText('To', '2026-07-01');

    await pressButton('Show these dates');

    expect(listQuestions()).toEqual(['About été']);
  });

  it('rejects a date range that ends before it starts', async () => {
    await pressButton('Dates');

    await enterText('To', '2020-01-01');

    expect(screen.getByRole('button', { name: 'Show these dates' })).toBeDisabled();
  });

  it('lists all readings again when a filter is removed', async () => {
    await pressButton('Rune');
    await pressControl('radio', 'Fehu');

    await pressButton('Rune, Fehu');
    await pressButton('Remove this filter');

    expect(listQuestions()).toHaveLength(2);
  });

  it('loads them on Retry after a failed read', async () => {
    await launchApp(device);
    device.switches.add('readFailure');
    await selectTab('Journal');
    device.switches.delete('readFailure');

    await pressButton('Retry');

    expect(listQuestions()).toEqual(['About work', 'About été']);
  });

  it('shows an edited question on return', async () => {
    await pressButton(/^About work/);
    await pressButton('Edit reading');

    await enterText('Your question', 'About the team');
    await pressButton('Done');
    await pressButton('Back');

    expect(listQuestions()).toEqual(['About the team', 'About été']);
  });

  it('drops a deleted reading', async () => {
    await pressButton(/^About work/);

    await deleteOpenReading();

    expect(listQuestions()).toEqual(['About été']);
  });

  it('finds a reading by a tag that was just added', async () => {
    await pressButton(/^About été/);
    await pressButton('Add a tag');
    await enterText('New tag', 'work');
    await pressButton('Add');
    await pressButton('Back');

    await pressButton('Tag');
    await pressControl('radio', 'work, 2 readings');

    expect(listQuestions()).toEqual(['About work', 'About été']);
  });
});

describe('a reading saved at 00:30 in Paris', () => {
  it('keeps its date in Montréal', async () => {
    device.clock.time = '2027-01-09T00:30:00+01:00';
    await insertReading(device.executor, { status: 'in_progress', localDate: '2027-01-08' });
    await launchApp(device, '/casting');
    await pressButton('Save to journal');

    device.clock.timeZone = 'America/Montreal';
    await launchApp(device, '/journal');

    expect(screen.getByText('Sat, Jan 9 · Three stones')).toBeOnTheScreen();
  });
});
