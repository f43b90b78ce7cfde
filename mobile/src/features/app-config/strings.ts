import { defineStrings } from '../../i18n/define-strings';

export const updateStrings = defineStrings({
  en: {
    title: 'Update the app to continue',
    text: 'This version is too old to work. Your bookings and vehicles are safe in your account.',
    update: 'Update the app',
    storeFailed: "The store didn't open. Open it yourself and search for {{name}}.",
    helplineHint: 'Stuck on the road? You can call us without updating.',
  },
  hi: {
    title: 'आगे बढ़ने के लिए ऐप अपडेट करें',
    text: 'ऐप का यह वर्ज़न पुराना हो गया है। आपकी बुकिंग और गाड़ियाँ आपके खाते में सुरक्षित हैं।',
    update: 'ऐप अपडेट करें',
    storeFailed: 'स्टोर नहीं खुला। उसे खुद खोलें और {{name}} खोजें।',
    helplineHint: 'रास्ते में फँसे हैं? बिना अपडेट किए भी हमें कॉल कर सकते हैं।',
  },
});
