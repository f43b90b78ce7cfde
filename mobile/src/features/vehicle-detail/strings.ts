import { defineStrings } from '../../i18n/define-strings';

export const vehicleDetailStrings = defineStrings({
  en: {
    title: 'Your car',
    details: 'About this car',
    deliveredOn: 'Delivered on',
    vin: 'VIN',
    dealer: 'Dealer',
  },
  hi: {
    title: 'आपकी कार',
    details: 'कार की जानकारी',
    deliveredOn: 'डिलीवरी की तारीख',
    vin: 'VIN (चेसिस नंबर)',
    dealer: 'डीलर',
  },
});
