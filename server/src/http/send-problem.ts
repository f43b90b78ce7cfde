import { errors, type ErrorCode } from '@vos/domain/errors';
import type { Problem } from '@vos/domain/http/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../db/errors';
import { ApiError } from './api-error';

export const PROBLEM_MEDIA_TYPE = 'application/problem+json';

const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  413: 'BODY_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

function toApiError(error: Error & Partial<FastifyError>): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode < 500)
    return new ApiError(CODES_BY_STATUS[statusCode] ?? 'INVALID_REQUEST', {
      detail: error.message,
    });
  return new ApiError(isDatabaseUnavailable(error) ? 'SERVICE_UNAVAILABLE' : 'INTERNAL_ERROR');
}

export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, extensions } = toApiError(error);
  const { status, en: title } = errors[code];
  if (status >= 500 && !(error instanceof ApiError))
    request.log.error({ err: error }, 'request failed');

  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (extensions.retryAfterSeconds) reply.header('retry-after', extensions.retryAfterSeconds);
  const problem: Problem = { type: `urn:problem:${code}`, title, status, code, ...extensions };
  reply.code(status).type(PROBLEM_MEDIA_TYPE).send(JSON.stringify(problem));
}
