import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

export type { Logger };

interface SerializedError {
  type: string;
  message?: string;
  errorCode?: string;
  stackFrames?: string[];
  cause?: SerializedError;
}

/** Drizzle's message quotes query parameters, and PostgreSQL's can quote a value. */
function getSafeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Query failed: ${error.query.slice(0, 300)}`;
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL error in ${error.constraint ?? error.routine}`;
  }
  return error.message.replace(/\S+@\S+|\w+:\/\/\S+/g, '[redacted]');
}

/** Keeps what locates a fault and drops what can hold personal data. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: getSafeMessage(error),
    errorCode: 'code' in error ? String(error.code) : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error under the key `error`, so that `serializeError` applies. */
export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      errorKey: 'error',
      serializers: { error: serializeError },
    },
    destination,
  );
}
