import type { Calendar } from '@vos/mobile/src/ports/calendar';

export const browserCalendar: Calendar = {};
