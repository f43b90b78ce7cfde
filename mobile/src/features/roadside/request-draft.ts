import type { NewRoadsideRequest, RoadsideRequest } from '@vos/domain/roadside/contract';
import type { RoadsideIssue } from '@vos/domain/roadside/requests';
import type { LandmarkSuggestion } from '@vos/domain/roadside/suggest-landmarks';
import { normalizeTypedText } from '@vos/domain/values/typed-text';
import type { LocationResult } from '../../ports/locator';

export interface RequestDraft {
  vehicleId?: string;
  issue: RoadsideIssue;
  /** Undefined until the locator answers. */
  locationResult?: LocationResult;
  landmark: string;
  pickedSuggestion?: LandmarkSuggestion;
}

export type RequestLocation = Pick<
  RoadsideRequest,
  'lat' | 'lng' | 'accuracyMetres' | 'isApproximate' | 'landmark'
>;

const MAX_PRECISE_RADIUS_METRES = 500;

/** The phone's own position takes precedence over a picked suggestion. Typed text is always kept. */
export function getDraftLocation(draft: RequestDraft): RequestLocation {
  const { locationResult, pickedSuggestion } = draft;
  const landmark = normalizeTypedText(draft.landmark) ? draft.landmark : null;
  if (locationResult?.status === 'found') {
    const { position, accuracyMetres } = locationResult;
    return { ...position, accuracyMetres, isApproximate: false, landmark };
  }
  const { lat = null, lng = null } = pickedSuggestion ?? {};
  return { lat, lng, accuracyMetres: null, isApproximate: lat !== null, landmark };
}

/** True when a responder could find the vehicle by the position alone. */
export function isPrecise({ lat, isApproximate, accuracyMetres }: RequestLocation): boolean {
  return lat !== null && !isApproximate && (accuracyMetres ?? 0) <= MAX_PRECISE_RADIUS_METRES;
}

export function hasLocation(draft: RequestDraft): boolean {
  const { lat, landmark } = getDraftLocation(draft);
  return lat !== null || landmark !== null;
}

export function buildRequestBody(draft: RequestDraft): NewRoadsideRequest {
  if (!draft.vehicleId) throw new Error('draft.vehicleId is undefined');
  return { vehicleId: draft.vehicleId, issue: draft.issue, ...getDraftLocation(draft) };
}
