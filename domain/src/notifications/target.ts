export const NOTIFICATION_SCREENS = [
  'BookingDetail',
  'DeliveryTracking',
  'Documents',
  'AppointmentDetail',
  'WaitingListEntry',
  'RoadsideStatus',
  'VehicleDetail',
  'WarrantyPurchase',
] as const;

/** The screen that a notification opens, with that screen's `id` parameter. */
export interface NotificationTarget {
  screen: (typeof NOTIFICATION_SCREENS)[number];
  id: string;
}

/** Returns undefined for push data that names no screen of this app version. */
export function parseNotificationTarget(
  data: Record<string, unknown>,
): NotificationTarget | undefined {
  const screen = NOTIFICATION_SCREENS.find((name) => name === data.screen);
  return screen && typeof data.id === 'string' ? { screen, id: data.id } : undefined;
}

/** Parses `<scheme>://<screen>/<id>`. */
export function parseDeepLink(url: string): NotificationTarget | undefined {
  const [, name = '', id] = /^[\w.+-]+:\/\/(\w+)\/([\da-f-]{36})\/?(?:[?#]|$)/i.exec(url) ?? [];
  // The screen is in the host's position, which browsers and mail apps convert to lower case.
  const screen = NOTIFICATION_SCREENS.find(
    (candidate) => candidate.toLowerCase() === name.toLowerCase(),
  );
  return parseNotificationTarget({ screen, id });
}
