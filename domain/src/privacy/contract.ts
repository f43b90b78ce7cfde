import { Type } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';
import { Timestamp } from '../http/schemas';
import { User } from '../profile/contract';

const Records = Type.Array(Type.Object({}, { additionalProperties: true }));

const DataExport = Type.Object({
  exportedAt: Timestamp,
  profile: User,
  sessions: Records,
  bookings: Records,
  documents: Records,
  documentViews: Records,
  vehicles: Records,
  appointments: Records,
  waitingListEntries: Records,
  roadsideRequests: Records,
  warrantyPurchases: Records,
  notifications: Records,
});

export const privacyContract = {
  'GET /me/data': {
    summary: "Export the customer's data, without document images or positions",
    response: DataExport,
    errors: ['RATE_LIMITED'],
  },
  'DELETE /me': {
    summary: 'Delete the account. Sales, service and warranty records stay with the maker',
    errors: ['DELETION_BLOCKED_BY_PAYMENT', 'DELETION_BLOCKED_BY_ROADSIDE'],
  },
} satisfies Endpoints;
