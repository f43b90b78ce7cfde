import type { Calendar } from '../ports/calendar';

export const phoneCalendar: Calendar = {};
