import type { Static, TSchema } from '@sinclair/typebox';
import { appConfigContract } from './app-config/contract';
import { authContract } from './auth/contract';
import { bookingDetailContract } from './booking-detail/contract';
import { bookingContract } from './bookings/contract';
import { crashReportContract } from './crash-reports/contract';
import { documentContract } from './documents/contract';
import { homeContract } from './home/contract';
import { notificationContract } from './notifications/contract';
import { privacyContract } from './privacy/contract';
import { profileContract } from './profile/contract';
import { roadsideContract } from './roadside/contract';
import { serviceContract } from './service/contract';
import { vehicleDetailContract } from './vehicle-detail/contract';
import { vehicleContract } from './vehicles/contract';
import { warrantyContract } from './warranty/contract';

/** The HTTP API: the source of validation, response filtering, OpenAPI and the app's types. */
export const contract = {
  ...appConfigContract,
  ...authContract,
  ...profileContract,
  ...homeContract,
  ...bookingContract,
  ...bookingDetailContract,
  ...documentContract,
  ...vehicleContract,
  ...vehicleDetailContract,
  ...serviceContract,
  ...roadsideContract,
  ...warrantyContract,
  ...notificationContract,
  ...crashReportContract,
  ...privacyContract,
};

export type Contract = typeof contract;
export type RouteName = keyof Contract;

type PartOf<Name extends RouteName, Part extends string> =
  Contract[Name] extends Record<Part, infer Schema extends TSchema> ? Static<Schema> : undefined;

export type ParamsOf<Name extends RouteName> = PartOf<Name, 'params'>;
export type QueryOf<Name extends RouteName> = PartOf<Name, 'query'>;
export type HeadersOf<Name extends RouteName> = PartOf<Name, 'headers'>;
export type BodyOf<Name extends RouteName> = PartOf<Name, 'body'>;
export type ResponseOf<Name extends RouteName> = PartOf<Name, 'response'>;
