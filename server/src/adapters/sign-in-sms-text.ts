import { maker } from '@vos/domain/maker';
import type { SignInSms } from '../ports/sms-sender';

/** The text to register as the DLT template, with the code as its one variable. */
export function formatSignInSms({ code, language }: SignInSms): string {
  return {
    en: `${code} is your ${maker.name.en} sign-in code. It lasts 5 minutes. Do not share it.`,
    hi: `${code} आपका ${maker.name.hi} साइन-इन कोड है। यह 5 मिनट तक चलेगा। इसे किसी को न बताएँ।`,
  }[language];
}
