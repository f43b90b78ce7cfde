import { getTableColumns, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import { buildJsonObject, selectMany } from '../../db/json';
import { sessions, users } from '../auth/tables';
import { userJson } from '../auth/user-json';
import { bookings } from '../bookings/tables';
import { documentRequirements, documentViews } from '../documents/tables';
import { notifications } from '../notifications/tables';
import { roadsideRequests } from '../roadside/tables';
import { selectCentreName } from '../service/select-centres';
import { appointments, waitingListEntries } from '../service/tables';
import { vehicles } from '../vehicles/tables';
import { warrantyPurchases } from '../warranty/tables';

/** The listed columns of the rows whose `ownerColumn` is the enclosing query's `users.id`. */
function selectOwnRows<Source extends Table>(
  table: Source,
  ownerColumn: Column,
  columnNames: (keyof Source['_']['columns'])[],
  extraFields: Record<string, SQL> = {},
) {
  const columns = Object.entries<Column>(getTableColumns(table)).filter(([name]) =>
    columnNames.includes(name),
  );
  return selectMany(
    buildJsonObject({ ...Object.fromEntries(columns), ...extraFields }),
    sql`FROM ${table} WHERE ${ownerColumn} = ${users.id}`,
  );
}

/** Needs `users`. Lists no image, position or landmark, since the number may have changed hands. */
export const customerDataJson = buildJsonObject({
  profile: userJson,
  sessions: selectOwnRows(sessions, sessions.userId, ['createdAt', 'lastUsedAt', 'expiresAt']),
  bookings: selectOwnRows(bookings, bookings.userId, [
    'id',
    'bookingNo',
    'registeredPhone',
    'customerName',
    'model',
    'variant',
    'colour',
    'amountPaid',
    'stageHistory',
    'etaHistory',
  ]),
  documents: selectOwnRows(documentRequirements, documentRequirements.uploadedBy, [
    'bookingId',
    'type',
    'status',
    'rejectReason',
    'updatedAt',
  ]),
  documentViews: selectOwnRows(documentViews, documentViews.userId, [
    'bookingId',
    'type',
    'staffName',
    'viewedAt',
  ]),
  vehicles: selectOwnRows(vehicles, vehicles.userId, [
    'id',
    'regNo',
    'vin',
    'model',
    'deliveredOn',
    'odometerKm',
  ]),
  appointments: selectOwnRows(
    appointments,
    appointments.userId,
    ['vehicleId', 'serviceType', 'slotStart', 'status', 'odometerKm', 'notes', 'workDone'],
    { centre: selectCentreName(appointments.centreId) },
  ),
  waitingListEntries: selectOwnRows(
    waitingListEntries,
    waitingListEntries.userId,
    ['vehicleId', 'day'],
    { centre: selectCentreName(waitingListEntries.centreId) },
  ),
  roadsideRequests: selectOwnRows(roadsideRequests, roadsideRequests.userId, [
    'vehicleId',
    'issue',
    'status',
    'createdAt',
  ]),
  warrantyPurchases: selectOwnRows(warrantyPurchases, warrantyPurchases.userId, [
    'vehicleId',
    'status',
    'certificateNo',
    'startsOn',
    'endsOn',
    'odometerKm',
    'paidAmount',
    'paymentId',
    'createdAt',
  ]),
  notifications: selectOwnRows(notifications, notifications.userId, [
    'kind',
    'params',
    'createdAt',
    'readAt',
  ]),
});
