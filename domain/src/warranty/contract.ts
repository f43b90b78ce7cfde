import { Type, type Static } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';
import { CalendarDate, Id, IdParams, Nullable, Paise, StringEnum } from '../http/schemas';
import { COVERED_PARTS } from './covered-parts';
import { NO_OFFER_REASONS } from './eligibility';
import { PURCHASE_STATUSES, REFUND_REASONS } from './purchase';

const termFields = {
  years: Type.Integer(),
  kmLimit: Type.Integer({ description: 'The odometer reading at which the cover ends' }),
  price: Paise,
  coveredParts: Type.Array(StringEnum(COVERED_PARTS)),
};

const periodFields = { startsOn: CalendarDate, endsOn: CalendarDate };

const WarrantyPlan = Type.Object({
  id: Id,
  ...termFields,
  maxVehicleAgeDays: Type.Integer(),
  maxOdometerKm: Type.Integer(),
});
export type WarrantyPlan = Static<typeof WarrantyPlan>;

const WarrantyOffer = Type.Object({
  ...WarrantyPlan.properties,
  ...periodFields,
  lastDayToBuy: CalendarDate,
});
export type WarrantyOffer = Static<typeof WarrantyOffer>;

const WarrantyOffers = Type.Object({
  items: Type.Array(WarrantyOffer),
  noOfferReason: Nullable(StringEnum(NO_OFFER_REASONS)),
});
export type WarrantyOffers = Static<typeof WarrantyOffers>;

const WarrantyPurchase = Type.Object({
  id: Id,
  vehicleId: Id,
  planId: Id,
  status: StringEnum(PURCHASE_STATUSES),
  certificateNo: Nullable(Type.String()),
  ...termFields,
  ...periodFields,
  odometerKm: Type.Integer({ description: 'As the buyer declared it' }),
  paymentId: Nullable(Type.String({ description: 'Given to the buyer only' })),
  paidAmount: Nullable(Paise),
  refundReason: Nullable(StringEnum(REFUND_REASONS)),
});
export type WarrantyPurchase = Static<typeof WarrantyPurchase>;

export const vehicleWarrantyFields = {
  standardWarrantyYears: Type.Integer(),
  standardWarrantyKm: Type.Integer(),
  warrantyPlans: Type.Array(WarrantyPlan, { description: "The model's plans, eligible or not" }),
  warrantyPurchases: Type.Array(WarrantyPurchase, {
    description: 'Newest first, without FAILED ones',
  }),
};

export const warrantyContract = {
  'GET /vehicles/:id/warranty-plans': {
    summary: 'List the plans that a vehicle is eligible for, or give the reason why there is none',
    params: IdParams,
    response: WarrantyOffers,
  },
  'POST /warranty-purchases': {
    summary: 'Create a PENDING purchase, whose id the phone then gives to the payment provider',
    idempotent: true,
    body: Type.Object({
      vehicleId: Id,
      planId: Id,
      odometerKm: Type.Optional(
        Type.Integer({ minimum: 0, description: "Defaults to the vehicle's reading" }),
      ),
      price: Type.Optional(
        Type.Integer({ description: 'The price in paise that the buyer was shown' }),
      ),
    }),
    status: 201,
    response: WarrantyPurchase,
    errors: [
      'PAYMENTS_UNAVAILABLE',
      'PLAN_WITHDRAWN',
      'PRICE_CHANGED',
      'PURCHASE_PENDING',
      'ALREADY_COVERED',
      'VEHICLE_TOO_OLD',
      'ODOMETER_OVER_PLAN_LIMIT',
      'ODOMETER_BELOW_RECORD',
    ],
  },
  'GET /warranty-purchases/:id': {
    summary: 'Get a purchase',
    params: IdParams,
    response: WarrantyPurchase,
  },
  'POST /warranty-purchases/:id/confirm': {
    summary: 'Ask the payment provider, and activate the purchase if it is paid',
    params: IdParams,
    response: WarrantyPurchase,
  },
  'POST /warranty-purchases/:id/cancel': {
    summary: 'Ask the payment provider, and fail the purchase if it is not paid',
    params: IdParams,
    response: WarrantyPurchase,
  },
  'GET /warranty-purchases/:id/certificate': {
    summary: "Get the certificate of an ACTIVE purchase, in the customer's language",
    params: IdParams,
    produces: 'application/pdf',
  },
} satisfies Endpoints;
