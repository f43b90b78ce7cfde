import type { ErrorDefinitions } from '../http/error-definitions';

export const authErrors = {
  PHONE_INVALID: {
    status: 422,
    en: 'Enter a 10-digit Indian mobile number.',
    hi: '10 अंकों का भारतीय मोबाइल नंबर डालें।',
  },
  RESEND_TOO_SOON: {
    status: 429,
    en: 'We have just sent a code. Wait 30 seconds before asking for another.',
    hi: 'कोड अभी भेजा गया है। नया कोड माँगने से पहले 30 सेकंड रुकें।',
  },
  TOO_MANY_CODES: {
    status: 429,
    en: 'Too many codes have been sent. Try again later.',
    hi: 'बहुत सारे कोड भेजे जा चुके हैं। बाद में कोशिश करें।',
  },
  CODE_NOT_SENT: {
    status: 503,
    en: "We couldn't send the code. Try again.",
    hi: 'कोड नहीं भेजा जा सका। फिर से कोशिश करें।',
  },
  CODE_MALFORMED: {
    status: 422,
    en: 'Enter all 6 digits of the code.',
    hi: 'कोड के सभी 6 अंक डालें।',
  },
  CODE_INCORRECT: { status: 422, en: 'Code incorrect', hi: 'कोड गलत है' },
  CODE_EXPIRED: {
    status: 422,
    en: 'This code has expired. Ask for a new one.',
    hi: 'इस कोड का समय खत्म हो गया है। नया कोड माँगें।',
  },
  CODE_ATTEMPTS_EXHAUSTED: {
    status: 422,
    en: 'Too many wrong tries. Ask for a new code.',
    hi: 'बहुत बार गलत कोड डाला गया। नया कोड माँगें।',
  },
} satisfies ErrorDefinitions;
