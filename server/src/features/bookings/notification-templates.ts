import type { BookingStage } from '@vos/domain/bookings/stages';
import type { NotificationTemplates } from '@vos/domain/notifications/template';
import { formatDate } from '@vos/domain/values/date-format';
import type { Localized } from '@vos/domain/values/language';

const STAGE_MESSAGES: Record<BookingStage, Localized> = {
  BOOKED: { en: 'Your booking is confirmed.', hi: 'आपकी बुकिंग पक्की हो गई है।' },
  DOCUMENTS: { en: 'Your order has reached the documents step.', hi: 'अब आपके दस्तावेज़ों की बारी है।' },
  ALLOTTED: { en: 'A car has been allotted to you.', hi: 'आपके लिए कार अलॉट हो गई है।' },
  INVOICED: { en: 'Your invoice has been raised.', hi: 'आपका बिल बन गया है।' },
  IN_TRANSIT: {
    en: 'Your car is on its way to the dealer.',
    hi: 'आपकी कार डीलर के लिए निकल चुकी है।',
  },
  READY: { en: 'Your car is ready for delivery.', hi: 'आपकी कार डिलीवरी के लिए तैयार है।' },
  DELIVERED: {
    en: 'Your car is delivered. Enjoy the drive!',
    hi: 'आपकी कार डिलीवर हो गई है। बधाई हो!',
  },
  CANCELLED: { en: 'Your booking has been cancelled.', hi: 'आपकी बुकिंग रद्द हो गई है।' },
};

export const bookingTemplates: NotificationTemplates = {
  STAGE_CHANGED: ({ model, stage }: { model: string; stage: BookingStage }) => ({
    category: 'ORDER',
    screen: stage === 'IN_TRANSIT' ? 'DeliveryTracking' : 'BookingDetail',
    text: {
      en: { title: `Your ${model} order`, body: STAGE_MESSAGES[stage].en },
      hi: { title: `आपका ${model} ऑर्डर`, body: STAGE_MESSAGES[stage].hi },
    },
  }),

  ETA_CHANGED: ({ model, etaDate }: { model: string; etaDate: string | null }) => ({
    category: 'ORDER',
    screen: 'DeliveryTracking',
    text: {
      en: {
        title: `Delivery date of your ${model}`,
        body: etaDate
          ? `Now expected on ${formatDate(etaDate, 'en')}.`
          : 'A new date is to be confirmed.',
      },
      hi: {
        title: `आपकी ${model} की डिलीवरी की तारीख`,
        body: etaDate
          ? `अब ${formatDate(etaDate, 'hi')} को मिलने की उम्मीद है।`
          : 'नई तारीख अभी तय होनी है।',
      },
    },
  }),
};
