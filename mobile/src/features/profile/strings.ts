import { defineStrings } from '../../i18n/define-strings';

export const profileStrings = defineStrings({
  en: { title: 'Profile', name: 'Name', phone: 'Mobile number', signOut: 'Sign out' },
  hi: { title: 'प्रोफ़ाइल', name: 'नाम', phone: 'मोबाइल नंबर', signOut: 'साइन आउट करें' },
});
