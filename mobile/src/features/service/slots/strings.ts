import { defineStrings } from '../../../i18n/define-strings';

export const slotStrings = defineStrings({
  en: {
    date: 'Date',
    time: 'Time',
    'day.OPEN': '{{slotCount}} free',
    'day.FULL': 'Full',
    'day.CLOSED': 'Closed',
    closedText: 'The centre takes no appointments on this day.',
    fullText: 'Every slot on this day is taken.',
    waitingText: "We'll tell you if a slot opens on this day. You can book another day meanwhile.",
    joinWaitingList: 'Tell me if a slot opens',
    leaveWaitingList: 'Stop waiting',
    noSlotsTitle: 'No slots at this centre',
    noSlotsText: 'It has none in the next 30 days. Call it, or choose another centre.',
  },
  hi: {
    date: 'तारीख',
    time: 'समय',
    'day.OPEN': '{{slotCount}} खाली',
    'day.FULL': 'फ़ुल',
    'day.CLOSED': 'बंद',
    closedText: 'इस दिन सेंटर अपॉइंटमेंट नहीं लेता।',
    fullText: 'इस दिन के सभी स्लॉट भर चुके हैं।',
    waitingText: 'इस दिन स्लॉट खाली होने पर हम आपको बताएँगे। तब तक आप कोई और दिन बुक कर सकते हैं।',
    joinWaitingList: 'स्लॉट खाली हो तो बताएँ',
    leaveWaitingList: 'वेटिंग लिस्ट से हटें',
    noSlotsTitle: 'इस सेंटर में कोई स्लॉट नहीं है',
    noSlotsText: 'अगले 30 दिनों में कोई स्लॉट नहीं है। सेंटर को कॉल करें, या दूसरा सेंटर चुनें।',
  },
});
