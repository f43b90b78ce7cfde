import type { ErrorDefinitions } from './error-definitions';

export const httpErrors = {
  INVALID_REQUEST: {
    status: 400,
    en: 'Some details are not valid. Check them and try again.',
    hi: 'कुछ जानकारी सही नहीं है। जाँचकर फिर से कोशिश करें।',
  },
  UNAUTHENTICATED: {
    status: 401,
    en: 'You have been signed out. Sign in again.',
    hi: 'आप साइन आउट हो गए हैं। फिर से साइन इन करें।',
  },
  NOT_FOUND: {
    status: 404,
    en: "We can't find this in your account. Go back and choose again.",
    hi: 'यह आपके खाते में नहीं मिला। वापस जाकर फिर से चुनें।',
  },
  BODY_TOO_LARGE: {
    status: 413,
    en: 'This is too large to send. Try a smaller one.',
    hi: 'यह भेजने के लिए बहुत बड़ा है। छोटा करके भेजें।',
  },
  UNSUPPORTED_MEDIA_TYPE: {
    status: 415,
    en: "We can't read this format. Update the app and try again.",
    hi: 'यह फ़ॉर्मैट पढ़ा नहीं जा सका। ऐप अपडेट करके फिर से कोशिश करें।',
  },
  RATE_LIMITED: {
    status: 429,
    en: 'Too many tries. Wait a while and try again.',
    hi: 'बहुत बार कोशिश हो चुकी है। थोड़ी देर बाद फिर से कोशिश करें।',
  },
  INTERNAL_ERROR: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    hi: 'हमारी तरफ़ से कुछ गड़बड़ हुई। फिर से कोशिश करें।',
  },
  SERVICE_UNAVAILABLE: {
    status: 503,
    en: 'Our service is busy right now. Try again in a moment.',
    hi: 'हमारी सेवा अभी व्यस्त है। थोड़ी देर में फिर से कोशिश करें।',
  },
} satisfies ErrorDefinitions;
