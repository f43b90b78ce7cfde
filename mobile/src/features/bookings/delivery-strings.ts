import { defineStrings } from '../../i18n/define-strings';

export const deliveryStrings = defineStrings({
  en: {
    title: 'Delivery tracking',
    'leg.FACTORY': 'Factory',
    'leg.STOCKYARD': 'Stockyard',
    'leg.DEALER': 'Dealer',
    'leg.CUSTOMER': 'With you',
    map: "Map of your car's position",
    carMarker: 'Your car: {{leg}}',
    lastPosition: 'Last position: {{leg}}',
    journey: 'Journey',
    notStarted: 'No tracking updates yet. They appear here as your car moves.',
    updates: 'Updates',
    dateChanges: 'Changes to the date',
    changedAt: 'Set on {{time}}',
  },
  hi: {
    title: 'डिलीवरी ट्रैकिंग',
    'leg.FACTORY': 'फ़ैक्टरी',
    'leg.STOCKYARD': 'स्टॉकयार्ड',
    'leg.DEALER': 'डीलर',
    'leg.CUSTOMER': 'आपके पास',
    map: 'नक्शे पर आपकी कार',
    carMarker: 'आपकी कार: {{leg}}',
    lastPosition: 'पिछली लोकेशन: {{leg}}',
    journey: 'सफ़र',
    notStarted: 'अभी कोई अपडेट नहीं है। कार के आगे बढ़ने पर जानकारी यहाँ दिखेगी।',
    updates: 'अपडेट',
    dateChanges: 'तारीख में बदलाव',
    changedAt: '{{time}} को तय हुई',
  },
});
