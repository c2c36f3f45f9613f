import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps an error's name, code and stack. Its other properties can hold users' data. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    // The message of a DrizzleQueryError lists the query's parameter values.
    return { ...serializeError(error.cause), query: error.query };
  }
  if (error instanceof Error) {
    return { name: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
  }
  return { name: typeof error };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
