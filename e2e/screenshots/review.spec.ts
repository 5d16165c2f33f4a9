import { test } from '../support/fixtures';

test('Review list and session @main', async ({ app, t, capture }) => {
  await app.open('/review');
  await capture('review-list');
  await capture('review-list-full', { isFullHeight: true });
  await app.pressButton(t('review.aett.add'));
  await capture('review-aett-sheet');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('review.list.start'));
  await capture('review-question');
  await app.pressButton(t('review.session.reveal'));
  await capture('review-answer-name');
  await app.pressButton(t('review.session.results.missed'));
  await app.pressButton(t('review.session.reveal'));
  await capture('review-answer-theme');
  await app.pressButton(t('review.session.results.knew'));
  for (let remainingCount = 3; remainingCount > 0; remainingCount -= 1) {
    await app.pressButton(t('review.session.reveal'));
    await app.pressButton(t('review.session.results.knew'));
  }
  await app.expectText(t('review.summary.overline'));
  await capture('review-summary');
  await app.pressButton(t('common.done'));
  await capture('review-nothing-due');
});

test('Review list changes', async ({ app, t, capture }) => {
  await app.open('/review');
  await app.pressButton('Eihwaz');
  await capture('review-rune-sheet');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('review.clear.button'));
  await capture('review-clear-dialog');
  await app.pressButton(t('review.clear.confirm'));
  await app.expectText(t('review.empty.title'));
  await capture('review-empty');

  await app.pressButton(t('review.aett.add'));
  await app.pressButton(t('runes.aetts.aett1'));
  await app.expectText(t('review.list.start'));
  await app.pressButton(t('review.aett.add'));
  await capture('review-aett-listed');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('review.list.start'));
  await app.pressButton(t('review.session.reveal'));
  await app.turnOnSwitch('writeFailure');
  await app.pressButton(t('review.session.results.knew'));
  await app.expectText(t('common.saveFailed'));
  await capture('review-write-failure');
});

test('Review from Today and Rune Detail', async ({ app, t, capture }) => {
  await app.open('/');
  await app.getControl('button', t('review.banner.action')).scrollIntoViewIfNeeded();
  await capture('review-banner');
  await app.selectTab(t('startup.tabs.library'));
  await app.pressButton('Fehu');
  await app.pressButton(t('review.rune.add'));
  await capture('review-add-sheet');
  await app.selectOption(t('review.facets.both'));
  await app.expectText(t('review.rune.listed.both'));
  await capture('review-rune-listed');
});

test('Review list while it loads and after a failure', async ({ app, t, capture }) => {
  await app.open('/more');
  await app.turnOnSwitch('readFailure');
  await app.pressButton(t('review.title'));
  await capture('review-error');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await capture('review-loading', { isLoading: true });
});
