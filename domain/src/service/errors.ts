import type { ErrorDefinitions } from '../http/error-definitions';

export const serviceErrors = {
  SLOT_UNAVAILABLE: {
    status: 409,
    en: 'That time is no longer free. Choose another.',
    hi: 'वह समय अब खाली नहीं है। कोई दूसरा समय चुनें।',
  },
  OUTSIDE_BOOKING_WINDOW: {
    status: 422,
    en: 'Choose a day from tomorrow up to 30 days ahead.',
    hi: 'कल से लेकर अगले 30 दिनों में से कोई दिन चुनें।',
  },
  ODOMETER_BELOW_RECORD: {
    status: 422,
    en: 'This reading is lower than the one in our records. Check your odometer.',
    hi: 'यह रीडिंग हमारे रिकॉर्ड से कम है। अपना ओडोमीटर फिर से देखें।',
  },
  APPOINTMENT_EXISTS: {
    status: 409,
    en: 'This car already has an appointment. Reschedule or cancel that one.',
    hi: 'इस कार का अपॉइंटमेंट पहले से है। उसका समय बदलें या उसे रद्द करें।',
  },
  APPOINTMENT_CLOSED: {
    status: 409,
    en: 'This appointment is closed. Book a new one.',
    hi: 'यह अपॉइंटमेंट बंद हो चुका है। नया अपॉइंटमेंट बुक करें।',
  },
  CHANGE_DEADLINE_PASSED: {
    status: 409,
    en: 'Changes close 2 hours before the appointment. Call the service centre.',
    hi: 'अपॉइंटमेंट से 2 घंटे पहले बदलाव बंद हो जाते हैं। सर्विस सेंटर को कॉल करें।',
  },
  DAY_HAS_ROOM: {
    status: 409,
    en: 'A slot has just opened on this day. Choose a time.',
    hi: 'इस दिन अभी एक स्लॉट खाली हुआ है। समय चुनें।',
  },
} satisfies ErrorDefinitions;
