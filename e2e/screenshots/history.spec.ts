import { test } from '../support/fixtures';

test('History @main', async ({ app, t, capture }) => {
  await app.open('/history?date=2027-01-08');
  await capture('history');
  await app.pressButton(t('history.showToday'));
  await capture('history-today');
  await app.pressButton(t('history.previousMonth'));
  await app.page.getByRole('radio', { name: / 7 d/i }).click();
  await capture('history-full-month', { isFullHeight: true });
  await app.page.getByRole('button', { name: t('history.monthPicker.title') }).click();
  await capture('history-month-picker');
  await app.selectOption('2022');
  await app.page.getByRole('radio', { name: /^(May|mai) 2022/ }).click();
  await capture('history-empty-month');
});

test('History while it loads and after a failure', async ({ app, t, capture }) => {
  await app.open('/more');
  await app.turnOnSwitch('readFailure');
  await app.pressButton(t('history.title'));
  await capture('history-error');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await capture('history-loading', { isLoading: true });
});
