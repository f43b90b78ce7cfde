import { createLinkedBooking } from '../support/builders/bookings';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1400, height: 900 } });

test("the desk's phone signs in with the SMS shown and follows the staff console", async ({
  page,
  desk,
  backend,
  customer,
}) => {
  const booking = await createLinkedBooking(backend, customer);
  await backend.admin.query('DELETE FROM one_time_codes WHERE recipient = $1', [customer.phone]);
  await page.goto(desk.url);
  const app = page.frameLocator('iframe');

  await app.getByRole('textbox').fill(customer.phone);
  backend.sms.messages.length = 0;
  const messages = page.getByRole('region', { name: 'SMS' });
  await messages.getByText('Nothing sent yet').waitFor();
  await app.getByRole('button', { name: 'Send code' }).click();
  await app
    .getByRole('textbox', { name: '6-digit code' })
    .fill((await messages.getByRole('article').textContent()).slice(0, 6));
  await page
    .getByRole('article', { name: booking.booking_no })
    .getByRole('button', { name: 'Cancel booking' })
    .click();

  await expect(app.getByRole('button', { name: 'All bookings' })).toBeVisible();
});
