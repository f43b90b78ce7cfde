import type { ErrorDefinitions } from '../http/error-definitions';

export const profileErrors = {
  EMAIL_INVALID: {
    status: 422,
    en: 'Enter one e-mail address, such as name@example.com.',
    hi: 'एक ई-मेल पता डालें, जैसे name@example.com',
  },
  EMAIL_UNAVAILABLE: {
    status: 409,
    en: "We don't send e-mail at present. Your updates are in the app's inbox.",
    hi: 'हम अभी ई-मेल नहीं भेजते। आपकी सभी सूचनाएँ ऐप के इनबॉक्स में मिलेंगी।',
  },
} satisfies ErrorDefinitions;
