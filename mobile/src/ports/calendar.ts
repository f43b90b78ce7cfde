import type { CalendarEvent } from '@vos/domain/service/calendar-event';

export interface Calendar {
  /** Opens the calendar's own dialog with `event` filled in, for the customer to save or discard. */
  openNewEvent(event: CalendarEvent): Promise<void>;
}
