import { test } from '../support/fixtures';

test('Insights @main', async ({ app, t, capture }) => {
  await app.open('/insights');
  await capture('insights');
  await capture('insights-full', { isFullHeight: true });
  await app.selectOption(t('insights.periods.thirtyDays'));
  await app.expectText(t('insights.smallSample.message'));
  await capture('insights-few-readings', { isFullHeight: true });
});

test('Insights over several years @main', async ({ app, t, capture }) => {
  await app.open('/insights', { journal: 2000 });
  await app.selectOption(t('insights.periods.allTime'));
  await app.expectText(t('insights.chart.total'));
  await capture('insights-all-time', { isFullHeight: true });
});

test('Insights without readings', async ({ app, capture }) => {
  await app.open('/insights', { journal: 0 });
  await capture('insights-empty');
});

test('Insights for a period without readings', async ({ app, capture }) => {
  await app.open('/more');
  await app.open('/insights', { journal: null, now: '2029-01-09T08:41:00Z' });
  await capture('insights-empty-period');
});

test('Insights while it loads and after a failure', async ({ app, t, capture }) => {
  await app.open('/more');
  await app.turnOnSwitch('readFailure');
  await app.pressButton(t('insights.title'));
  await capture('insights-error');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await capture('insights-loading', { isLoading: true });
});
