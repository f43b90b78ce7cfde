import { createHmac } from 'node:crypto';
import type { Settings } from '../../settings';

/** Keyed, because an unkeyed hash of six digits is reversed by trying them all. */
export function hashCode(settings: Settings, recipient: string, code: string): string {
  return createHmac('sha256', settings.CODE_HASH_KEY)
    .update(`${recipient}\n${code}`)
    .digest('base64');
}
