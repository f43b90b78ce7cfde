/** Each category has a push toggle in Profile. */
export const NOTIFICATION_CATEGORIES = [
  'ORDER',
  'DOCUMENTS',
  'SERVICE',
  'ROADSIDE',
  'WARRANTY',
  'SERVICE_DUE_REMINDER',
  'APPOINTMENT_REMINDER',
  'WARRANTY_REMINDER',
] as const;

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];
