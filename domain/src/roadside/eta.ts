import { MINUTE_MS } from '../values/duration';
import type { RoadsideRequest } from './contract';
import { isLiveStatus } from './requests';

interface Eta {
  state: 'upcoming' | 'due' | 'late';
  minutesLeft: number;
  arrivesAt: Date;
}

/** Counts `etaMin` down from `etaSetAt`. Undefined for a closed request, or one without an ETA. */
export function getEta(
  { status, etaMin, etaSetAt }: Pick<RoadsideRequest, 'status' | 'etaMin' | 'etaSetAt'>,
  now: Date,
): Eta | undefined {
  if (!isLiveStatus(status) || etaMin === null || etaSetAt === null) return undefined;

  const setTime = Date.parse(etaSetAt);
  const arrivesAt = new Date(setTime + etaMin * MINUTE_MS);
  // On a phone, `now` can trail the server's clock by seconds.
  const minutesLeft = etaMin - Math.max(0, Math.floor((now.getTime() - setTime) / MINUTE_MS));
  if (minutesLeft > 0) return { state: 'upcoming', minutesLeft, arrivesAt };
  return { state: minutesLeft === 0 ? 'due' : 'late', minutesLeft: 0, arrivesAt };
}
