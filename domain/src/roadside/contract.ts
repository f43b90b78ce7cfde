import { Type, type Static } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';
import {
  Id,
  IdParams,
  Latitude,
  Longitude,
  Nullable,
  StringEnum,
  Text,
  Timestamp,
} from '../http/schemas';
import { MAX_LANDMARK_LENGTH } from '../values/limits';
import { ROADSIDE_ISSUES, ROADSIDE_STATUSES } from './requests';

const locationFields = {
  lat: Nullable(Latitude),
  lng: Nullable(Longitude),
  accuracyMetres: Nullable(Type.Number({ minimum: 0, description: 'As the phone reported it' })),
  isApproximate: Type.Boolean({
    description: 'The position is that of a town or service centre that the owner picked',
  }),
  landmark: Nullable(Text(MAX_LANDMARK_LENGTH)),
};

const NewRoadsideRequest = Type.Object({
  vehicleId: Id,
  issue: StringEnum(ROADSIDE_ISSUES),
  ...Type.Partial(Type.Object(locationFields)).properties,
});
export type NewRoadsideRequest = Static<typeof NewRoadsideRequest>;

const RoadsideRequest = Type.Object({
  id: Id,
  vehicleId: Id,
  model: Type.String(),
  regNo: Nullable(Type.String()),
  issue: StringEnum(ROADSIDE_ISSUES),
  status: StringEnum(ROADSIDE_STATUSES),
  ...locationFields,
  etaMin: Nullable(Type.Integer({ description: 'Minutes from `etaSetAt`' })),
  etaSetAt: Nullable(Timestamp),
  responderName: Nullable(Type.String()),
  responderPhone: Nullable(Type.String()),
  createdAt: Timestamp,
  closedAt: Nullable(Timestamp),
});
export type RoadsideRequest = Static<typeof RoadsideRequest>;

export const homeRoadsideFields = {
  roadsideRequests: Type.Array(RoadsideRequest, {
    description: 'Requests that are neither resolved nor cancelled, newest first',
  }),
};

export const roadsideContract = {
  'POST /roadside-requests': {
    summary: 'Request roadside help at a position, a landmark or both',
    idempotent: true,
    body: NewRoadsideRequest,
    status: 201,
    response: RoadsideRequest,
    errors: ['NOT_FOUND', 'ROADSIDE_LOCATION_MISSING', 'ROADSIDE_REQUEST_EXISTS'],
  },
  'GET /roadside-requests/:id': {
    summary: 'Get a roadside request',
    params: IdParams,
    response: RoadsideRequest,
  },
  'POST /roadside-requests/:id/cancel': {
    summary: 'Cancel a roadside request; a repeat changes nothing',
    params: IdParams,
    response: RoadsideRequest,
    errors: ['ROADSIDE_REQUEST_RESOLVED'],
  },
} satisfies Endpoints;
