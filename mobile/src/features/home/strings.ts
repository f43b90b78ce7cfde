import { defineStrings } from '../../i18n/define-strings';

export const homeStrings = defineStrings({
  en: {
    title: 'Home',
    emptyTitle: 'No bookings or vehicles yet',
    emptyText: 'Link your booking to follow your car from the factory to your door.',
    linkHint: 'Or add a car that you already own',
    allBookingsHint: 'Delivered and cancelled ones too',
  },
  hi: {
    title: 'होम',
    emptyTitle: 'अभी कोई बुकिंग या गाड़ी नहीं है',
    emptyText: 'अपनी बुकिंग जोड़ें और फ़ैक्टरी से घर तक कार का सफ़र देखें।',
    linkHint: 'या अपनी मौजूदा कार जोड़ें',
    allBookingsHint: 'डिलीवर और रद्द हुई बुकिंग भी',
  },
});
