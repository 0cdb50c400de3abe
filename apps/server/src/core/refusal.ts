import {
  type ErrorBody,
  type ErrorCode,
  errorKinds,
  type FieldProblems,
} from '@hereabouts/contract';
import type { z } from 'zod';

/** An expected "no". Thrown anywhere, it becomes the HTTP reply or the socket's ack. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = errorKinds[code].message,
    readonly fields?: FieldProblems,
  ) {
    super(message);
  }

  get status(): number {
    return errorKinds[this.code].status;
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** A refusal that a form shows beside the field. */
export function invalidField(field: string, problem: string): Refusal {
  return new Refusal('invalid_input', problem, { [field]: problem });
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields: FieldProblems = {};
  for (const { path, message } of result.error.issues) {
    if (path.length > 0) fields[String(path[0])] ??= message;
  }
  throw new Refusal('invalid_input', Object.values(fields)[0], fields);
}
