import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE: connection exception, transaction rollback, insufficient resources, lock timeout,
// operator intervention (statement timeout included), database not accepting connections.
const TRANSIENT_SQLSTATE = /^(08|40|53|55P03|57|55000)/;
const CONNECTION_FAILURE =
  /ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|connect|Query read timeout/i;

function unwrapError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** The name of the constraint or unique index that `error` violated, if any. */
export function getViolatedConstraint(error: unknown): string | undefined {
  const cause = unwrapError(error);
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

export function isLockTimeout(error: unknown): boolean {
  const cause = unwrapError(error);
  return cause instanceof pg.DatabaseError && cause.code === '55P03';
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapError(error);
  if (cause instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(cause.code ?? '');
  // pg reports pool timeouts and closed connections as plain errors with no code.
  const { code = '', message = '' } = (cause ?? {}) as Partial<NodeJS.ErrnoException>;
  return CONNECTION_FAILURE.test(`${code} ${message}`);
}
