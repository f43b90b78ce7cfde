/** The stages of an order that is not cancelled, in order. */
export const ORDER_STAGES = [
  'BOOKED',
  'DOCUMENTS',
  'ALLOTTED',
  'INVOICED',
  'IN_TRANSIT',
  'READY',
  'DELIVERED',
] as const;
export const BOOKING_STAGES = [...ORDER_STAGES, 'CANCELLED'] as const;

export type BookingStage = (typeof BOOKING_STAGES)[number];

export const FINAL_STAGES: BookingStage[] = ['DELIVERED', 'CANCELLED'];
