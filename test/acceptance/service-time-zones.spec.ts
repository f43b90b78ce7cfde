import { MINUTE_MS } from '@vos/domain/values/duration';
import { startTestBackend } from '../support/start-test-backend';
import { expect, test as phoneTest } from './support/fixtures';
import { chooseUsualCentre, createRegularCustomer, submitOdometer } from './support/service';

// Overriding a worker fixture gives this file a process, and so an environment, of its own.
const test = phoneTest.extend({
  backend: [
    async ({}, provide) => {
      Object.assign(process.env, {
        TZ: 'America/Los_Angeles',
        PGOPTIONS: '-c timezone=Africa/Cairo',
      });
      const backend = await startTestBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
});
test.use({ timezoneId: 'Pacific/Auckland' });
// Years from the phone's own date, so its clock is wrong too.
test.beforeEach(({ backend }) => backend.clock.freezeAt('2023-01-31T23:50+05:30'));

test('the window and the cut-off hold with the phone, server and database in three time zones', async ({
  phone,
  page,
  backend,
  customer,
}) => {
  const { addSlot } = await createRegularCustomer(backend, customer);
  for (const [dayOffset, time] of [
    [0, '23:59'],
    [1, '02:30'],
    [30, '23:59'],
    [31, '00:00'],
  ])
    await addSlot(dayOffset, time);
  await phone.signIn(customer);
  await chooseUsualCentre(phone);
  await submitOdometer(phone);

  const days = page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio');
  await expect(days.first()).toHaveAccessibleName('Wed, 1 Feb, 1 free');
  await expect(days.last()).toHaveAccessibleName('Thu, 2 Mar, 1 free');

  await page.getByRole('radio', { name: '2:30 am' }).click();
  await phone.getButton('Confirm').click();
  await expect(
    phone.getText('You can reschedule or cancel until Wed, 1 Feb, 12:30 am.'),
  ).toBeVisible();
  await expect(phone.getButton('Cancel appointment')).toBeEnabled();

  // Both clocks pass the cut-off while the screen is open.
  const elapsedMs = 41 * MINUTE_MS;
  backend.clock.advanceBy(elapsedMs);
  await page.clock.setSystemTime(Date.now() + elapsedMs);
  await expect(phone.getButton('Cancel appointment')).toBeDisabled();
});
