import type { SQL, SQLWrapper } from 'drizzle-orm';

export interface Session {
  userId: string;
  sessionId: string;
}

/** Builds the SQL expression of a read. `userId` is the signed-in customer's id. */
export type Selector<Row> = (userId: SQLWrapper) => SQL<Row>;

export type AuthenticatedRead<Row> = (
  token: string,
  now: Date,
  placeholders: object,
) => Promise<Row>;

/** An unknown or expired token is rejected with UNAUTHENTICATED. */
export interface Authenticator {
  authenticateToken(token: string, now: Date): Promise<Session>;
  /** Prepares one statement that checks the token and evaluates `select`. */
  prepareRead<Row>(name: string, select: Selector<Row>): AuthenticatedRead<Row>;
  /** Returns those of `sessionIds` that have not been ended. */
  findStoredSessions(sessionIds: string[]): Promise<Set<string>>;
}
