import type { FastifyError } from 'fastify';
import pg from 'pg';

const DATA_EXCEPTION_CLASS = '22';

type LoggedError = { type: string; message: string; code: string; stack: string };

/**
 * What the log keeps of an error. A database error's other fields hold whole rows, and the message
 * of a data exception quotes the value.
 */
export function describeForLog(error: FastifyError): LoggedError {
  const { name, code, stack = '' } = error;
  const quotesValue = error instanceof pg.DatabaseError && code.startsWith(DATA_EXCEPTION_CLASS);
  const message = quotesValue ? 'The database refused a value' : error.message;
  return { type: name, message, code, stack: stack.replace(error.message, () => message) };
}
