import { screen } from '@testing-library/react-native';

import {
  createDeviceWithTwoReadings,
  insertComparison,
  listComparisonNotes,
} from '@tests/support/comparisonFixtures';
import { deleteOpenComparison } from '@tests/support/journalFlow';
import { enterText, launchApp, pressButton, pressControl } from '@tests/support/testApp';

async function openComparisonList(comparisonId?) {
  const device = await createDeviceWithTwoReadings();
  await insertComparison(device, comparisonId);
  await launchApp(device, '/comparisons');
  return device;
}

async function openComparison(comparisonId?) {
  const device = await openComparisonList(comparisonId);
  await pressButton(/Compared on January 9$/);
  return device;
}

describe('a saved comparison', () => {
  it('shows both reflections, the earlier one first', async () => {
    await openComparison();

    const reflections = screen.getAllByText(/^I (am|feel) /).map(({ props }) => props.children);

    expect(reflections).toEqual(['I am restless.', 'I feel settled.']);
  });

  it('marks the stones whose rune is in both readings', async () => {
    await openComparison();

    const markedStones = screen.getAllByRole('img', { name: /in both readings$/ });

    expect(markedStones.map(({ props }) => props['aria-label'])).toEqual([
      'Position 2, What led here, Ansuz, in both readings',
      'Position 3, Challenge, Laguz, in both readings',
      'Position 1, Situation, Ansuz, in both readings',
      'Position 2, Challenge, Laguz, reversed, in both readings',
    ]);
  });

  it('names each change of position or orientation', async () => {
    await openComparison();

    expect(screen.getByText('New position')).toBeOnTheScreen();
    expect(screen.getByText('Same position, turned over')).toBeOnTheScreen();
  });

  it('links to its readings', async () => {
    await openComparison();

    await pressControl('link', /^How is the new town\?/);

    expect(screen).toHavePathname('/readings/three');
  });

  it('shows its edited note in the list', async () => {
    await openComparison();
    await enterText('Your note', 'Calmer still.');

    await pressButton('Back');

    expect(screen.getByText('Calmer still.')).toBeOnTheScreen();
  });

  it('stores a cleared note as an empty string', async () => {
    const device = await openComparison();
    await enterText('Your note', ' ');

    await pressButton('Back');

    expect(await listComparisonNotes(device)).toEqual(['']);
  });

  it.each(['a/b?c#d', 'été 100%', 'index'])('opens with the id "%s"', async (comparisonId) => {
    await openComparison(comparisonId);

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Calmer now.');
  });

  it('is not found under an unknown id', async () => {
    await launchApp(await createDeviceWithTwoReadings(), '/comparisons/unknown');

    expect(screen.getByRole('heading', { name: 'This page is not here' })).toBeOnTheScreen();
  });
});

describe('deleting a comparison', () => {
  it('returns from the comparison to the emptied list', async () => {
    await openComparison();

    await deleteOpenComparison();

    expect(screen.getByRole('heading', { name: 'Two readings, side by side' })).toBeOnTheScreen();
  });

  it.each([
    ['Delete', []],
    ['Cancel', ['Calmer now.']],
  ])('from the list leaves, after %s, the notes %j', async (buttonLabel, expectedNotes) => {
    const device = await openComparisonList();
    await pressButton(/^Delete the comparison of/);

    await pressButton(buttonLabel);

    expect(await listComparisonNotes(device)).toEqual(expectedNotes);
  });

  it('cannot be retried from another screen after it fails', async () => {
    const device = await openComparison();
    device.switches.add('writeFailure');
    await deleteOpenComparison();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
