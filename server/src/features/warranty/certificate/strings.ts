import { maker } from '@vos/domain/maker';
import type { Localized } from '@vos/domain/values/language';

const en = {
  title: 'Extended warranty certificate',
  number: 'Certificate number',
  startsOn: 'Cover starts',
  endsOn: 'Last day of cover',
  kmLimit: 'Odometer limit',
  vehicleHeading: 'Vehicle',
  owner: 'Owner',
  model: 'Model',
  regNo: 'Registration number',
  vin: 'VIN',
  deliveredOn: 'Delivered on',
  planHeading: 'Plan',
  duration: 'Duration',
  coveredParts: 'What is covered',
  boughtOn: 'Bought on',
  odometer: 'Declared odometer',
  price: 'Price paid',
  terms:
    'The cover lasts through its last day or until the odometer reaches the limit, whichever comes first. ' +
    'It stays with the vehicle if the vehicle is sold. To make a claim, show this certificate at any of our service centres.',
  formatKilometres: (distance: string) => `${distance} km`,
  formatYears: (years: number) => (years === 1 ? '1 year' : `${years} years`),
  formatMail: (model: string, startsOn: string, endsOn: string) =>
    `The extended warranty of your ${model} is active. It covers the car from ${startsOn} to ${endsOn}.\n\n` +
    `Your certificate is attached. You can also open it in the app at any time.\n\n${maker.name.en}`,
};

export const CERTIFICATE_STRINGS: Localized<typeof en> = {
  en,
  hi: {
    title: 'एक्सटेंडेड वारंटी सर्टिफ़िकेट',
    number: 'सर्टिफ़िकेट नंबर',
    startsOn: 'कवर की शुरुआत',
    endsOn: 'कवर का आखिरी दिन',
    kmLimit: 'ओडोमीटर की सीमा',
    vehicleHeading: 'गाड़ी',
    owner: 'मालिक',
    model: 'मॉडल',
    regNo: 'रजिस्ट्रेशन नंबर',
    vin: 'चेसिस नंबर (VIN)',
    deliveredOn: 'डिलीवरी की तारीख',
    planHeading: 'प्लान',
    duration: 'अवधि',
    coveredParts: 'क्या-क्या कवर है',
    boughtOn: 'खरीद की तारीख',
    odometer: 'बताई गई ओडोमीटर रीडिंग',
    price: 'चुकाई गई कीमत',
    terms:
      'यह कवर आखिरी दिन तक या ओडोमीटर की सीमा पूरी होने तक, जो भी पहले हो, मान्य है। गाड़ी बिकने पर कवर गाड़ी के साथ रहता है। क्लेम के लिए हमारे किसी भी सर्विस सेंटर पर यह सर्टिफ़िकेट दिखाएँ।',
    formatKilometres: (distance) => `${distance} किमी`,
    formatYears: (years) => `${years} साल`,
    formatMail: (model, startsOn, endsOn) =>
      `आपकी ${model} की एक्सटेंडेड वारंटी चालू हो गई है। कार ${startsOn} से ${endsOn} तक कवर रहेगी।\n\nआपका सर्टिफ़िकेट इस ई-मेल के साथ है। आप इसे ऐप में भी कभी भी खोल सकते हैं।\n\n${maker.name.hi}`,
  },
};
