import { defineStrings } from '../../i18n/define-strings';

export const accountStrings = defineStrings({
  en: {
    signOut: 'Sign out',
    signOutTitle: 'Sign out of this phone?',
    signOutText: 'Your details are removed from this phone. They stay safe in your account.',
    signOutOffline: "You'll need a connection to sign in again.",
    signOutConfirm: 'Yes, sign out',
    staySignedIn: 'Stay signed in',
    queuedPhotos_one: '{{count}} document photo has not been sent yet. Signing out deletes it.',
    queuedPhotos_other:
      '{{count}} document photos have not been sent yet. Signing out deletes them.',
    version: 'Version {{version}}',
  },
  hi: {
    signOut: 'साइन आउट करें',
    signOutTitle: 'साइन आउट करना है?',
    signOutText: 'आपकी जानकारी इस फ़ोन से हट जाएगी। वह आपके खाते में सुरक्षित रहेगी।',
    signOutOffline: 'दोबारा साइन इन करने के लिए इंटरनेट चाहिए होगा।',
    signOutConfirm: 'हाँ, साइन आउट करें',
    staySignedIn: 'साइन इन रहने दें',
    queuedPhotos_one: 'दस्तावेज़ की {{count}} फ़ोटो अभी भेजी नहीं गई है। साइन आउट करने पर वह मिट जाएगी।',
    queuedPhotos_other: 'दस्तावेज़ों की {{count}} फ़ोटो अभी भेजी नहीं गई हैं। साइन आउट करने पर वे मिट जाएँगी।',
    version: 'वर्ज़न {{version}}',
  },
});
