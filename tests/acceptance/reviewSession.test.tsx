import { fireEvent, screen } from '@testing-library/react-native';

import { listReviewItems } from '@/db/reviewRepository';
import {
  insertReviewItems,
  listActivityEvents,
  listReviewSessions,
} from '@tests/support/learningRecords';
import { launchApp, pressButton } from '@tests/support/testApp';
import { createTestDevice, setRandomSample } from '@tests/support/testDevice';

const FEHU_AND_URUZ = [{ runeId: 'fehu' }, { runeId: 'uruz' }];

/** With a constant sample of 0, the cards come in the order of `items`. */
async function launchReview(items, path = '/review/session') {
  const device = await createTestDevice();
  setRandomSample(device, 0);
  await insertReviewItems(device.executor, items);
  await launchApp(device, path);
  return device;
}

async function answerCards(...buttonNames) {
  for (const buttonName of buttonNames) {
    await pressButton('Show answer');
    await pressButton(buttonName);
  }
}

describe('a review card', () => {
  it('does not name its rune before the reveal', async () => {
    await launchReview([{ runeId: 'fehu' }]);

    expect(
      screen.getByRole('img', { name: 'Rune 1 of 24. Sound: f, as in “field”' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Fehu/)).not.toBeOnTheScreen();
  });

  it('cannot be marked before the reveal', async () => {
    await launchReview([{ runeId: 'fehu' }]);

    expect(screen.getByRole('button', { name: 'Knew it' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Missed it' })).toBeDisabled();
  });

  it.each([
    ['name', 'Fehu'],
    ['theme', 'Resources'],
  ])('reveals the %s', async (facet, expectedAnswer) => {
    await launchReview([{ runeId: 'fehu', facet }]);

    await pressButton('Show answer');

    expect(screen.getByRole('heading', { name: expectedAnswer })).toBeOnTheScreen();
  });
});

describe('a review session', () => {
  it('repeats a missed card after the others', async () => {
    await launchReview(FEHU_AND_URUZ);

    await answerCards('Missed it', 'Knew it');
    await pressButton('Show answer');

    expect(screen.getByRole('heading', { name: 'Fehu' })).toBeOnTheScreen();
  });

  it('ends on a summary of the first answers', async () => {
    await launchReview(FEHU_AND_URUZ);

    await answerCards('Missed it', 'Knew it', 'Knew it');

    expect(screen.getByRole('heading', { name: 'Knew 1 of 2' })).toBeOnTheScreen();
  });

  it('brings a card that was missed and then known back tomorrow', async () => {
    await launchReview([{ intervalDays: 14 }]);

    await answerCards('Missed it', 'Knew it');

    expect(screen.getByText('Your next review is tomorrow.')).toBeOnTheScreen();
  });

  it('leaves only the unanswered cards due when the app is quit', async () => {
    const device = await launchReview(FEHU_AND_URUZ);
    await answerCards('Knew it');

    await launchApp(device, '/review');

    expect(screen.getByRole('heading', { name: '1 card to review' })).toBeOnTheScreen();
  });

  it('is in the history from its first answer', async () => {
    const { executor } = await launchReview(FEHU_AND_URUZ);

    await answerCards('Knew it');

    const [session] = await listReviewSessions(executor);
    expect(session).toMatchObject({ knownCount: 1, totalCount: 1 });
    expect(await listActivityEvents(executor)).toMatchObject([
      { type: 'review', refId: session.id },
    ]);
  });

  it('records nothing when it is closed before an answer', async () => {
    const { executor } = await launchReview(FEHU_AND_URUZ);

    await pressButton('Close');

    expect(await listActivityEvents(executor)).toEqual([]);
  });

  it('counts a double tap as one answer', async () => {
    await launchReview(FEHU_AND_URUZ);
    await pressButton('Show answer');

    fireEvent.press(screen.getByRole('button', { name: 'Knew it' }));
    await pressButton('Knew it');

    expect(screen.getByRole('progressbar', { name: '1 of 2 done' })).toBeOnTheScreen();
  });

  it('stays on the card when its answer cannot be stored', async () => {
    const device = await launchReview(FEHU_AND_URUZ);
    device.switches.add('writeFailure');

    await answerCards('Knew it');

    expect(screen.getByRole('heading', { name: 'Fehu' })).toBeOnTheScreen();
  });

  it('stores a failed answer on Retry', async () => {
    const device = await launchReview([{ intervalDays: 3 }]);
    device.switches.add('writeFailure');
    await answerCards('Knew it');

    device.switches.delete('writeFailure');
    await pressButton('Retry');

    expect(await listReviewItems(device.executor)).toMatchObject([{ intervalDays: 7 }]);
  });

  it('redirects a link to the list when nothing is due', async () => {
    await launchReview([{ dueDate: '2027-01-12' }]);

    expect(screen).toHavePathname('/review');
  });
});

describe('early practice', () => {
  it('keeps the due date of a known card', async () => {
    const { executor } = await launchReview(
      [{ intervalDays: 7, dueDate: '2027-01-12' }],
      '/review',
    );

    await pressButton('Practise early');
    await answerCards('Knew it');

    expect(await listReviewItems(executor)).toMatchObject([
      { intervalDays: 7, dueDate: '2027-01-12' },
    ]);
  });

  it.each([
    ['Start review', '0 of 1 done'],
    ['Practise the whole list', '0 of 2 done'],
  ])('with one of two cards due, "%s" begins at "%s"', async (buttonName, expectedProgress) => {
    await launchReview([{ runeId: 'fehu' }, { runeId: 'uruz', dueDate: '2027-01-12' }], '/review');

    await pressButton(buttonName);

    expect(screen.getByRole('progressbar', { name: expectedProgress })).toBeOnTheScreen();
  });
});
