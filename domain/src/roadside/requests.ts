export const ROADSIDE_ISSUES = [
  'BREAKDOWN',
  'FLAT_TYRE',
  'BATTERY',
  'ACCIDENT',
  'LOCKOUT',
  'FUEL',
] as const;
export type RoadsideIssue = (typeof ROADSIDE_ISSUES)[number];

/** A request in one of these blocks another for its vehicle. */
export const LIVE_STATUSES = ['OPEN', 'ASSIGNED', 'EN_ROUTE'] as const;
export const ROADSIDE_STATUSES = [...LIVE_STATUSES, 'RESOLVED', 'CANCELLED'] as const;
export type RoadsideStatus = (typeof ROADSIDE_STATUSES)[number];

/** A request's position and landmark are erased this long after it was made. */
export const LOCATION_RETENTION_DAYS = 90;

export function isLiveStatus(status: RoadsideStatus): boolean {
  return LIVE_STATUSES.some((liveStatus) => liveStatus === status);
}
