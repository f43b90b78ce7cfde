import type { FastifyRequest } from 'fastify';
import { hash, timingSafeEqual } from 'node:crypto';
import { ApiError } from './api-error';

export function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('UNAUTHENTICATED');
  return token;
}

export function verifyStaffKey(token: string, staffKey: string): void {
  const isEqual = timingSafeEqual(
    hash('sha256', token, 'buffer'),
    hash('sha256', staffKey, 'buffer'),
  );
  if (!isEqual) throw new ApiError('UNAUTHENTICATED');
}
