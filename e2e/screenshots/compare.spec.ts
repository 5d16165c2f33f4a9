import { test } from '../support/fixtures';

const SAMPLE_QUESTIONS = {
  en: ['What am I overlooking', 'Where is the money'],
  fr: ['Qu’est-ce qui m’échappe', 'Où passe l’argent'],
};

test('Saved comparisons @main', async ({ app, t, capture }) => {
  await app.open('/comparisons', { switches: ['billingLifetime'] });
  await capture('comparisons');

  await app.page.getByText(t('compare.sharedCount', { count: 3 })).click();
  await app.expectText(t('compare.shared.title'));
  await capture('comparison');
  await capture('comparison-full', { isFullHeight: true });
});

test('A comparison of nine stones with three at a width of 360', async ({ app, t, capture }) => {
  await app.page.setViewportSize({ width: 360, height: 780 });
  await app.open('/comparisons/sample-comparison-1');
  await capture('comparison-360-full', { isFullHeight: true });

  await app.pressButton(t('compare.delete.button'));
  await capture('comparison-delete');
});

test('New comparison @main', async ({ app, t, language, capture }) => {
  const [firstQuestion, secondQuestion] = SAMPLE_QUESTIONS[language];
  await app.open('/compare', { switches: ['billingLifetime'] });
  await app.expectText(firstQuestion);
  await capture('comparison-pick-first');

  await app.pressButton(firstQuestion);
  await capture('comparison-pick-second');

  await app.enterText(t('journal.search'), 'zzz');
  await app.expectText(t('journal.noMatch.title'));
  await capture('comparison-pick-no-match');

  await app.pressButton(t('journal.noMatch.action'));
  await app.enterText(t('journal.search'), secondQuestion);
  await app.pressButton(secondQuestion);
  await capture('comparison-new');

  await app.enterText(t('compare.note.title'), 'Note');
  await app.pressButton(t('common.back'));
  await capture('comparison-leave');
});

test('Compare without Premium', async ({ app, capture }) => {
  await app.open('/comparisons', { switches: ['billingExpiry'] });
  await capture('comparisons-lapsed');
});

test('The lock on a new comparison @main', async ({ app, capture }) => {
  await app.open('/compare');
  await capture('comparison-locked');
});

test('Compare with an empty journal', async ({ app, t, capture }) => {
  await app.open('/comparisons', { journal: 0, switches: ['billingLifetime'] });
  await capture('comparisons-empty');

  await app.turnOnSwitch('readFailure');
  await app.pressButton(t('compare.create'));
  await capture('comparison-error');

  await app.turnOffSwitch('readFailure');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await capture('comparison-loading', { isLoading: true });

  await app.turnOffSwitch('slowReads');
  await app.expectText(t('compare.picker.tooFew.title'));
  await capture('comparison-too-few-readings');
});

test('Saved comparisons after a failure and while they load', async ({ app, t, capture }) => {
  await app.open('/more', { switches: ['billingLifetime'] });
  await app.expectText(t('premium.status.lifetime'));
  await app.turnOnSwitch('readFailure');
  await app.pressButton(t('settings.more.links.comparisons.title'));
  await capture('comparisons-error');

  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await capture('comparisons-loading', { isLoading: true });
});
