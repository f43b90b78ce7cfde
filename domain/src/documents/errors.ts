import type { ErrorDefinitions } from '../http/error-definitions';

export const documentErrors = {
  DOCUMENTS_READ_ONLY: {
    status: 409,
    en: "This booking is cancelled, so its documents can't be changed.",
    hi: 'यह बुकिंग रद्द हो चुकी है, इसलिए इसके दस्तावेज़ बदले नहीं जा सकते।',
  },
  DOCUMENT_IN_REVIEW: {
    status: 409,
    en: 'Your dealer is already checking another photo of this document. Wait for their answer.',
    hi: 'डीलर इस दस्तावेज़ की दूसरी फ़ोटो पहले से जाँच रहे हैं। उनके जवाब का इंतज़ार करें।',
  },
  DOCUMENT_ALREADY_APPROVED: {
    status: 409,
    en: 'This document is already approved. No new photo is needed.',
    hi: 'यह दस्तावेज़ पहले ही मंज़ूर हो चुका है। नई फ़ोटो की ज़रूरत नहीं है।',
  },
  DOCUMENT_VERSION_CHANGED: {
    status: 409,
    en: 'This is not the current version of the document. Reload it.',
    hi: 'यह दस्तावेज़ का मौजूदा वर्ज़न नहीं है। इसे फिर से लोड करें।',
  },
  IMAGE_EMPTY: {
    status: 422,
    en: 'The photo is empty. Take it again.',
    hi: 'फ़ोटो खाली है। फिर से फ़ोटो लें।',
  },
  IMAGE_FORMAT_UNSUPPORTED: {
    status: 415,
    en: 'This file is not a JPEG or PNG photo. Take a photo of the document instead.',
    hi: 'यह फ़ाइल JPEG या PNG फ़ोटो नहीं है। दस्तावेज़ की फ़ोटो लेकर भेजें।',
  },
  IMAGE_CORRUPT: {
    status: 422,
    en: 'The photo is damaged or incomplete. Take it again.',
    hi: 'फ़ोटो खराब या अधूरी है। फिर से फ़ोटो लें।',
  },
  IMAGE_TOO_MANY_PIXELS: {
    status: 413,
    en: 'The photo has more than 25 megapixels. Choose a smaller one.',
    hi: 'फ़ोटो 25 मेगापिक्सल से बड़ी है। छोटी फ़ोटो चुनें।',
  },
} satisfies ErrorDefinitions;
