import { formatInstant } from '@vos/domain/values/date-format';
import type { Calendar } from '@vos/mobile/src/ports/calendar';
import { showSystemToast } from './show-system-toast';

export const browserCalendar: Calendar = {
  openNewEvent: ({ title, start, location }) =>
    showSystemToast(`New calendar event: ${title}, ${formatInstant(start, 'en')}, ${location}`),
};
