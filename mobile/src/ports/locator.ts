import type { Position } from '@vos/domain/values/position';

export type LocationResult =
  | { status: 'found'; position: Position; accuracyMetres: number | null }
  | { status: 'denied' | 'disabled' | 'unavailable' };

export interface Locator {
  /**
   * Asks for permission if it is undecided and, on Android, to switch location on. Never rejects,
   * and times out after 30 s without a fix.
   */
  findPosition(): Promise<LocationResult>;
}
