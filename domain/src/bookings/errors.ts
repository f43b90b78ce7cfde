import type { ErrorDefinitions } from '../http/error-definitions';

export const bookingErrors = {
  REFERENCE_NOT_FOUND: {
    status: 404,
    en: "We can't find this number. Check it against your receipt or RC, or ask your dealer.",
    hi: 'यह नंबर नहीं मिला। रसीद या RC से मिलाएँ, या अपने डीलर से पूछें।',
  },
  BOOKING_PHONE_MISMATCH: {
    status: 403,
    en: 'This booking is registered to another number',
    hi: 'यह बुकिंग किसी दूसरे नंबर पर दर्ज है',
  },
} satisfies ErrorDefinitions;
