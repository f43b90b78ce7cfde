import type { ErrorDefinitions } from '../http/error-definitions';

export const privacyErrors = {
  DELETION_BLOCKED_BY_PAYMENT: {
    status: 409,
    en: 'A warranty payment is still pending. You can delete your account once it is settled or cancelled.',
    hi: 'वारंटी का एक पेमेंट अभी पेंडिंग है। उसके पूरा या रद्द होने के बाद खाता मिटा सकते हैं।',
  },
  DELETION_BLOCKED_BY_ROADSIDE: {
    status: 409,
    en: 'A roadside request is still open. You can delete your account once it is resolved or cancelled.',
    hi: 'रोडसाइड मदद का एक अनुरोध अभी चालू है। उसके पूरा या रद्द होने के बाद खाता मिटा सकते हैं।',
  },
} satisfies ErrorDefinitions;
