import type { ErrorDefinitions } from '../http/error-definitions';

export const warrantyErrors = {
  PAYMENTS_UNAVAILABLE: {
    status: 409,
    en: "You can't pay in the app yet. Call your dealer to buy a plan.",
    hi: 'अभी ऐप में भुगतान नहीं हो सकता। प्लान खरीदने के लिए डीलर को कॉल करें।',
  },
  PLAN_WITHDRAWN: {
    status: 409,
    en: 'This plan is no longer sold. Choose another one.',
    hi: 'यह प्लान अब नहीं मिलता। कोई दूसरा प्लान चुनें।',
  },
  PRICE_CHANGED: {
    status: 409,
    en: 'The price of this plan has changed. Check the new price before you pay.',
    hi: 'इस प्लान की कीमत बदल गई है। भुगतान से पहले नई कीमत देख लें।',
  },
  PURCHASE_PENDING: {
    status: 409,
    en: 'A payment for this car is still pending. Try again when it is settled.',
    hi: 'इस कार का एक भुगतान अभी पूरा नहीं हुआ है। उसका नतीजा आने के बाद फिर से कोशिश करें।',
  },
  ALREADY_COVERED: {
    status: 409,
    en: 'This car already has an extended warranty for these dates.',
    hi: 'इन तारीखों के लिए इस कार की एक्सटेंडेड वारंटी पहले से है।',
  },
  VEHICLE_TOO_OLD: {
    status: 422,
    en: 'The last day to buy this plan has passed. Ask your dealer about other cover.',
    hi: 'यह प्लान खरीदने की आखिरी तारीख निकल चुकी है। दूसरे कवर के लिए डीलर से पूछें।',
  },
  ODOMETER_OVER_PLAN_LIMIT: {
    status: 422,
    en: 'This car has been driven too far for this plan. Ask your dealer about other cover.',
    hi: 'यह कार इस प्लान की सीमा से ज़्यादा चल चुकी है। दूसरे कवर के लिए डीलर से पूछें।',
  },
} satisfies ErrorDefinitions;
