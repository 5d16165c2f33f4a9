import { screen } from '@testing-library/react-native';

import { enterText, launchApp, pressButton } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function listRowNames() {
  return screen
    .queryAllByLabelText(/, \d+ readings?$/)
    .map(({ props }) => props.accessibilityLabel);
}

describe('managing tags', () => {
  beforeEach(async () => {
    await insertReading(device.executor, { tags: ['work', 'job'] });
    await insertReading(device.executor, { tags: ['work'] });
    await insertReading(device.executor, { tags: ['job'] });
    await launchApp(device, '/tags');
  });

  async function enterNewNameForJob(name) {
    await pressButton('Rename the tag job');
    await enterText('New name', name);
  }

  it('opens the readings of a tag', async () => {
    await pressButton('work, 2 readings');

    expect(screen).toHavePathnameWithParams('/readings?tag=work');
  });

  it.each(['career', 'JOB'])('renames "job" to %p without a confirmation', async (name) => {
    await enterNewNameForJob(name);

    await pressButton('Rename');

    expect(listRowNames()).toEqual([`${name}, 2 readings`, 'work, 2 readings']);
  });

  it.each([
    [' ', 'Give the tag a name.'],
    ['a'.repeat(31), 'A tag can have 30 characters. This one has 1 too many.'],
  ])('rejects the name %p', async (name, expectedMessage) => {
    await enterNewNameForJob(name);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
  });

  it('asks before merging', async () => {
    await enterNewNameForJob('Work');

    await pressButton('Merge the tags');

    expect(
      screen.getByText(/^The 2 readings tagged “job” will be tagged “work”/),
    ).toBeOnTheScreen();
  });

  it('counts a reading that had both merged tags once', async () => {
    await pressButton('Rename the tag job');
    await pressButton('Merge into work');

    await pressButton('Merge the tags');
    await pressButton('Merge');

    expect(listRowNames()).toEqual(['work, 3 readings']);
  });

  it('asks before discarding a typed name', async () => {
    await enterNewNameForJob('career');

    await pressButton('Back');

    expect(screen.getByText('The name you typed has not been saved.')).toBeOnTheScreen();
  });

  it('renames on Retry after a failed write', async () => {
    await enterNewNameForJob('career');
    device.switches.add('writeFailure');
    await pressButton('Rename');
    device.switches.delete('writeFailure');

    await pressButton('Retry');

    expect(listRowNames()).toEqual(['career, 2 readings', 'work, 2 readings']);
  });

  it.each([
    ['Remove', ['work, 2 readings']],
    ['Cancel', ['job, 2 readings', 'work, 2 readings']],
  ])('applies "%s" in the removal dialog', async (buttonName, expectedRowNames) => {
    await pressButton('Remove the tag job');

    await pressButton(buttonName);

    expect(listRowNames()).toEqual(expectedRowNames);
  });
});

describe.each(['R&D / c++ #1?', '100%', 'a%20b'])('the tag %p in a route parameter', (tag) => {
  beforeEach(async () => {
    await insertReading(device.executor, { question: 'What next?', tags: [tag] });
    await launchApp(device, '/tags');
  });

  it('opens its readings', async () => {
    await pressButton(`${tag}, 1 reading`);

    expect(screen.getByText('What next?')).toBeOnTheScreen();
  });

  it('opens its rename form', async () => {
    await pressButton(`Rename the tag ${tag}`);

    expect(screen.getByLabelText('New name')).toHaveDisplayValue(tag);
  });
});

describe('a journal without tags', () => {
  it('says so on the Tags screen', async () => {
    await launchApp(device, '/tags');

    expect(screen.getByRole('heading', { name: 'No tags yet' })).toBeOnTheScreen();
  });

  it.each(['/tags/rename', '/tags/rename?tag=work'])('has no page at %s', async (path) => {
    await launchApp(device, path);

    expect(screen.getByRole('heading', { name: 'This page is not here' })).toBeOnTheScreen();
  });
});
