import type { NotificationTemplates } from '@vos/domain/notifications/template';
import { formatDate, formatInstant } from '@vos/domain/values/date-format';
import { formatWholeNumber } from '@vos/domain/values/whole-number';

export const reminderTemplates: NotificationTemplates = {
  SERVICE_DUE: ({ model, dueOn, dueKm }: { model: string; dueOn: string; dueKm: number }) => ({
    category: 'SERVICE_DUE_REMINDER',
    screen: 'VehicleDetail',
    text: {
      en: {
        title: `Time to book a service for your ${model}`,
        body: `Due around ${formatDate(dueOn, 'en')}, or at ${formatWholeNumber(dueKm)} km.`,
      },
      hi: {
        title: `अपनी ${model} की सर्विस बुक कर लें`,
        body: `सर्विस का समय: ${formatDate(dueOn, 'hi')} के आसपास, या ${formatWholeNumber(dueKm)} किमी पर।`,
      },
    },
  }),

  APPOINTMENT_TOMORROW: ({ slotStart, centreName }: { slotStart: string; centreName: string }) => ({
    category: 'APPOINTMENT_REMINDER',
    screen: 'AppointmentDetail',
    text: {
      en: {
        title: 'Your service appointment is tomorrow',
        body: `${formatInstant(slotStart, 'en', 'weekdayDateTime')} at ${centreName}.`,
      },
      hi: {
        title: 'आपका सर्विस अपॉइंटमेंट कल है',
        body: `${formatInstant(slotStart, 'hi', 'weekdayDateTime')}, ${centreName}।`,
      },
    },
  }),

  WARRANTY_OFFER_ENDING: ({ model, lastDayToBuy }: { model: string; lastDayToBuy: string }) => ({
    category: 'WARRANTY_REMINDER',
    screen: 'VehicleDetail',
    text: {
      en: {
        title: `Extended warranty for your ${model}`,
        body: `The last day to buy it is ${formatDate(lastDayToBuy, 'en')}.`,
      },
      hi: {
        title: `आपकी ${model} की एक्सटेंडेड वारंटी`,
        body: `इसे खरीदने की आखिरी तारीख ${formatDate(lastDayToBuy, 'hi')} है।`,
      },
    },
  }),
};
