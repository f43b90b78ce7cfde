import { formatInstant } from '@vos/domain/values/date-format';
import { bookingDetailStrings } from '../../mobile/src/features/booking-detail/strings';
import { notificationStrings } from '../../mobile/src/features/notifications/strings';
import { roadsideStrings } from '../../mobile/src/features/roadside/strings';
import { createLinkedBooking, moveBooking } from '../support/builders/bookings';
import { rejectDocument, uploadDocument } from '../support/builders/documents';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import { waitForLiveChannel } from './support/wait-for-live-channel';

describeInBothLanguages((language) => {
  const t = notificationStrings[language];

  test('each state of the inbox and the banner is accessible', async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    const booking = await createLinkedBooking(backend, customer);
    const banner = page.getByRole('region', { name: t('banner') });
    await uploadDocument(customer, booking);
    await Promise.all([waitForLiveChannel(page), phone.signIn(customer)]);
    await page.clock.install();
    await phone.getButton(t('inbox')).click();
    await expect(phone.getText(t('emptyTitle'))).toBeVisible();
    await phone.auditScreen('inbox-empty');
    await phone.goBack();

    await rejectDocument(backend, booking);
    await moveBooking(backend, booking, 'ALLOTTED');
    await expect(banner).toContainText('Shikhar');
    // A trial click waits while another element covers its target.
    await phone.getButton(t('inboxWithUnread')).click({ trial: true });
    await phone.getButton(roadsideStrings[language]('title')).click({ trial: true });
    await expect(banner).toBeVisible();
    await phone.auditScreen('inbox-banner');
    await page.clock.fastForward(8000);
    await expect(banner).toBeHidden();

    await phone.getButton(t('inboxWithUnread')).click();
    await expect(phone.getText(t('unread'))).toHaveCount(2);
    await phone.getButton(/Shikhar/).click();
    await expect(phone.getText(bookingDetailStrings[language]('title'))).toBeVisible();
    await phone.goBack();
    await expect(phone.getText(t('unread'))).toHaveCount(1);
    const [{ createdAt }] = (await customer.get('/notifications')).body.items;
    await expect(phone.getButton(/Shikhar/)).toContainText(formatInstant(createdAt, language));
    await phone.auditScreen('inbox');

    await phone.getButton(t('markAllRead')).click();
    await expect(phone.getText(t('unread'))).toHaveCount(0);
    await phone.goBack();
    await expect(phone.getButton(t('inbox'))).toHaveAccessibleName(t('inbox'));
  });
});

test('a tapped push marks the notifications of its record as read, and no others', async ({
  phone,
  backend,
  customer,
}) => {
  const booking = await createLinkedBooking(backend, customer);
  const otherBooking = await createLinkedBooking(backend, customer);
  await moveBooking(backend, booking, 'ALLOTTED');
  await moveBooking(backend, otherBooking, 'ALLOTTED');
  const listNotifications = async () => (await customer.get('/notifications')).body.items;
  await phone.signIn(customer);

  await phone.tapPush({ data: { screen: 'BookingDetail', id: booking.id } });

  await expect.poll(listNotifications).toMatchObject([
    { data: { id: otherBooking.id }, isRead: false },
    { data: { id: booking.id }, isRead: true },
  ]);
});
