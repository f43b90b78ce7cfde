import type {
  NotificationContent,
  NotificationTemplates,
} from '@vos/domain/notifications/template';
import type { AppointmentStatus } from '@vos/domain/service/appointment';
import { formatDate, formatInstant } from '@vos/domain/values/date-format';

interface AppointmentParams {
  status: AppointmentStatus;
  slotStart: string;
  centreName: string;
}

function describeAppointmentChange({
  status,
  slotStart,
  centreName,
}: AppointmentParams): NotificationContent['text'] {
  const englishVisit = `${formatInstant(slotStart, 'en', 'weekdayDateTime')} at ${centreName}`;
  const hindiVisit = `${formatInstant(slotStart, 'hi', 'weekdayDateTime')}, ${centreName}`;
  return {
    REQUESTED: {
      en: { title: 'Service appointment moved', body: `Now ${englishVisit}.` },
      hi: { title: 'सर्विस का समय बदला गया', body: `नया समय: ${hindiVisit}।` },
    },
    CONFIRMED: {
      en: { title: 'Service appointment confirmed', body: `${englishVisit}.` },
      hi: { title: 'सर्विस अपॉइंटमेंट पक्का हुआ', body: `${hindiVisit}।` },
    },
    COMPLETED: {
      en: { title: 'Service completed', body: `See the work done at ${centreName}.` },
      hi: { title: 'सर्विस पूरी हुई', body: `देखें कि ${centreName} में क्या काम हुआ।` },
    },
    CANCELLED: {
      en: {
        title: 'Service appointment cancelled',
        body: `${englishVisit}. You can book another time.`,
      },
      hi: { title: 'सर्विस अपॉइंटमेंट रद्द हुआ', body: `${hindiVisit}। आप दूसरा समय बुक कर सकते हैं।` },
    },
    NO_SHOW: {
      en: {
        title: 'Service appointment missed',
        body: `${englishVisit}. You can book another time.`,
      },
      hi: { title: 'सर्विस अपॉइंटमेंट छूट गया', body: `${hindiVisit}। आप दूसरा समय बुक कर सकते हैं।` },
    },
  }[status];
}

export const serviceTemplates: NotificationTemplates = {
  APPOINTMENT_CHANGED: (params: AppointmentParams) => ({
    category: 'SERVICE',
    screen: 'AppointmentDetail',
    text: describeAppointmentChange(params),
  }),

  SLOT_OPENED: ({ day, centreName }: { day: string; centreName: string }) => ({
    category: 'SERVICE',
    screen: 'WaitingListEntry',
    text: {
      en: {
        title: 'A service slot has opened',
        body: `${formatDate(day, 'en', 'weekdayDate')} at ${centreName}. Book it before it is taken.`,
      },
      hi: {
        title: 'सर्विस का एक स्लॉट खाली हुआ है',
        body: `${formatDate(day, 'hi', 'weekdayDate')}, ${centreName}। भरने से पहले बुक कर लें।`,
      },
    },
  }),
};
