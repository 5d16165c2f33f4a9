import { test } from '../support/fixtures';

test('Journal @main', async ({ app, t, capture }) => {
  await app.open('/journal');
  await capture('journal');
  for (const criterion of ['tag', 'spreadId', 'dateRange', 'runeId'] as const) {
    await app.pressButton(t(`journal.filters.${criterion}.name`));
    await capture(`journal-filter-${criterion}`);
    await app.pressButton(t('common.close'));
  }
  await app.pressButton(t('journal.filters.runeId.name'));
  await app.selectOption('Fehu');
  await capture('journal-filtered');
  await app.enterText(t('journal.search'), 'zzz');
  await app.expectText(t('journal.noMatch.title'));
  await capture('journal-no-match');
});

test('Journal without readings', async ({ app, capture }) => {
  await app.open('/journal', { journal: 0 });
  await capture('journal-empty');
});

test('Journal while it loads and after a failure', async ({ app, t, capture }) => {
  await app.open('/library');
  await app.turnOnSwitch('readFailure');
  await app.selectTab(t('startup.tabs.journal'));
  await capture('journal-error');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await capture('journal-loading', { isLoading: true });
});
