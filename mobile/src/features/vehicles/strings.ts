import { defineStrings } from '../../i18n/define-strings';

export const vehicleStrings = defineStrings({
  en: {
    title: 'Vehicles',
    emptyTitle: 'No vehicles yet',
    emptyText:
      'Your car appears here once it is delivered. If you already own one, add it by its registration number.',
    addVehicle: 'Add your car',
    registrationPending: 'Registration pending',
    odometer: 'Odometer',
  },
  hi: {
    title: 'गाड़ियाँ',
    emptyTitle: 'अभी कोई गाड़ी नहीं है',
    emptyText: 'डिलीवरी के बाद आपकी कार यहाँ दिखेगी। कार पहले से है, तो उसे रजिस्ट्रेशन नंबर से जोड़ें।',
    addVehicle: 'अपनी कार जोड़ें',
    registrationPending: 'रजिस्ट्रेशन बाकी है',
    odometer: 'ओडोमीटर',
  },
});
