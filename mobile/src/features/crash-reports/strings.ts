import { defineStrings } from '../../i18n/define-strings';

export const crashStrings = defineStrings({
  en: {
    title: 'The app ran into a problem',
    text: 'Your bookings and records are safe. Try again, or call us if you need help on the road.',
  },
  hi: {
    title: 'ऐप में कुछ गड़बड़ हो गई',
    text: 'आपकी बुकिंग और रिकॉर्ड सुरक्षित हैं। फिर से कोशिश करें, या रास्ते में मदद चाहिए तो हमें कॉल करें।',
  },
});
