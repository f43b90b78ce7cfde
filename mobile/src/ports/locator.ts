import type { Position } from '@vos/domain/values/position';

export type LocationResult =
  | { status: 'found'; position: Position; accuracyMetres: number | null }
  | { status: 'denied' | 'disabled' | 'unavailable' };

export interface Locator {
  /** Asks for permission if it is undecided. Never rejects, and gives up after 30 s without a fix. */
  findPosition(): Promise<LocationResult>;
}
