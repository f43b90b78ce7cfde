import { defineStrings } from '../../i18n/define-strings';

export const bookingDetailStrings = defineStrings({
  en: {
    title: 'Your booking',
    documents: 'Documents',
    progress: 'Order progress',
    details: 'Booking details',
    bookingNo: 'Booking number',
    amountPaid: 'Booking amount paid',
    dealer: 'Dealer',
    viewVehicle: 'View your car',
    uploadDocuments: 'Upload documents',
    arrangeHandover: 'Call to arrange the handover',
  },
  hi: {
    title: 'आपकी बुकिंग',
    documents: 'दस्तावेज़',
    progress: 'ऑर्डर कहाँ तक पहुँचा',
    details: 'बुकिंग की जानकारी',
    bookingNo: 'बुकिंग नंबर',
    amountPaid: 'जमा की गई बुकिंग राशि',
    dealer: 'डीलर',
    viewVehicle: 'अपनी कार देखें',
    uploadDocuments: 'दस्तावेज़ अपलोड करें',
    arrangeHandover: 'समय तय करने के लिए कॉल करें',
  },
});
