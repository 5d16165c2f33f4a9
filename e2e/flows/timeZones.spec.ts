import { test } from '../support/fixtures';

// Jest cannot change the time zone of `Date`; a browser context can. New York changes its clocks on 7 November.
const LOCAL_TIMES_BY_ZONE = {
  'Pacific/Pago_Pago': '2027-10-31T23:30:00-11:00',
  'Pacific/Kiritimati': '2027-10-31T00:30:00+14:00',
  'America/New_York': '2027-10-31T23:30:00-04:00',
  'Europe/Paris': '2027-10-31T00:30:00+02:00',
};

for (const [timezoneId, now] of Object.entries(LOCAL_TIMES_BY_ZONE)) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a revisit a week after 31 October is on 7 November', async ({ app }) => {
      await app.open('/readings/sample-1', { now });

      await app.pressButton('Planned for');
      await app.pressButton('In a week');

      await app.expectText('Planned for 7 November');
    });
  });
}
