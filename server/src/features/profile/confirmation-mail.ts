import { maker } from '@vos/domain/maker';
import type { Language } from '@vos/domain/values/language';

/** Holds nothing that the customer typed, since the address may be a stranger's. */
export function buildConfirmationMail(code: string, language: Language) {
  return {
    en: {
      subject: `Confirm your e-mail address for ${maker.name.en}`,
      text:
        `Your code is ${code}. Enter it in the ${maker.name.en} app within 5 minutes.\n\n` +
        'If you did not ask for it, ignore this message.',
    },
    hi: {
      subject: `${maker.name.hi} के लिए अपने ई-मेल पते की पुष्टि करें`,
      text:
        `आपका कोड ${code} है। इसे 5 मिनट के अंदर ${maker.name.hi} ऐप में डालें।\n\n` +
        'अगर आपने यह कोड नहीं माँगा, तो इस संदेश को अनदेखा करें।',
    },
  }[language];
}
