import { parseDeepLink } from '@vos/domain/notifications/target';

const id = '7d5e0c0e-3f55-4f5b-9a55-0d3c2f1b6a10';

test.each([`tarang://BookingDetail/${id}`, `tarang://bookingdetail/${id}/?utm_source=sms`])(
  '%s opens the booking',
  (url) => {
    expect(parseDeepLink(url)).toEqual({ screen: 'BookingDetail', id });
  },
);

test.each([`tarang://DeleteAccount/${id}`, 'tarang://BookingDetail/..', 'tarang://'])(
  '%s opens nothing',
  (url) => {
    expect(parseDeepLink(url)).toBeUndefined();
  },
);
