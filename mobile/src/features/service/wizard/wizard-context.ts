import type { Place } from '@vos/domain/places/places';
import type { ServiceType } from '@vos/domain/service/appointment';
import type { Appointment, ServiceCentre } from '@vos/domain/service/schemas';
import type { IsoDate } from '@vos/domain/values/india-time';
import type { Position } from '@vos/domain/values/position';
import type { Vehicle } from '@vos/domain/vehicles/contract';
import type { RequestInput } from '../../../api/build-request';
import type { Device } from '../../../ports/device';
import type { LocationResult, Locator } from '../../../ports/locator';

type BookingRequest = RequestInput<'POST /appointments'>;

/** Where distances are measured from: a chosen `town`, or else the phone. */
type Origin = Position & { town?: Place };

/** The answers that are known when the wizard opens. */
export interface WizardStart {
  vehicle: Vehicle;
  canChooseVehicle: boolean;
  centre?: ServiceCentre;
  day?: IsoDate;
}

export interface WizardInput extends WizardStart {
  locator: Locator;
  device: Pick<Device, 'generateUuid'>;
  bookAppointment: (request: BookingRequest) => Promise<Appointment>;
}

export interface WizardContext extends WizardInput {
  /** Undefined until the phone has answered, and null if it gave no position. */
  origin?: Origin | null;
  serviceType: ServiceType;
  odometerText: string;
  odometerKm?: number;
  slotStart?: string;
  notes: string;
  idempotencyKey?: string;
  isConfirmingExit: boolean;
  failure?: unknown;
  appointmentId?: string;
}

// About 100 m: enough to sort centres, so the server learns no exact position.
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

export function toOrigin(location: LocationResult): Origin | null {
  if (location.status !== 'found') return null;
  return {
    lat: roundCoordinate(location.position.lat),
    lng: roundCoordinate(location.position.lng),
  };
}

export function buildBookingRequest(context: WizardContext): BookingRequest {
  const { vehicle, centre, serviceType, odometerKm, slotStart, notes, idempotencyKey } = context;
  if (!centre || odometerKm === undefined || !slotStart || !idempotencyKey)
    throw new Error('A booking needs centre, odometerKm, slotStart and idempotencyKey');
  return {
    body: { vehicleId: vehicle.id, centreId: centre.id, serviceType, odometerKm, slotStart, notes },
    idempotencyKey,
  };
}
