import type { ErrorDefinitions } from '../http/error-definitions';

export const roadsideErrors = {
  ROADSIDE_LOCATION_MISSING: {
    status: 422,
    en: "We don't know where you are yet. Type a landmark, or call the helpline.",
    hi: 'अभी पता नहीं कि आप कहाँ हैं। कोई लैंडमार्क लिखें, या हेल्पलाइन पर कॉल करें।',
  },
  ROADSIDE_REQUEST_EXISTS: {
    status: 409,
    en: 'This vehicle already has a request. Cancel it to make a new one.',
    hi: 'इस गाड़ी के लिए मदद पहले ही माँगी जा चुकी है। नए अनुरोध के लिए पहले उसे रद्द करें।',
  },
  ROADSIDE_REQUEST_RESOLVED: {
    status: 409,
    en: 'This request is already resolved. Make a new one if you still need help.',
    hi: 'यह अनुरोध पूरा हो चुका है। अब भी मदद चाहिए, तो नया अनुरोध भेजें।',
  },
} satisfies ErrorDefinitions;
