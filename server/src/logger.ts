import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  constraint?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/** Omits `message` and `detail`: those of PostgreSQL, Drizzle and providers quote personal data. */
function serializeError(error: unknown): LoggedError {
  if (typeof error !== 'object' || error === null) return { type: typeof error };
  const {
    code,
    constraint,
    stack = '',
    message = '',
    cause,
  } = error as Partial<Error & LoggedError>;
  const stackAfterMessage = stack.slice(stack.indexOf(message) + message.length);
  return {
    type: error.constructor.name,
    code,
    constraint,
    frames: stackAfterMessage.match(/(?<=^ {4}at ).+$/gm) ?? [],
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

export function createLogger(level: string, destination: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError, req: () => undefined, res: () => undefined },
    },
    destination,
  );
}
