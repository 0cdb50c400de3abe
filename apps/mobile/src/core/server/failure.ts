import {
  type ErrorBody,
  type ErrorCode,
  errorKinds,
  type FieldProblems,
} from '@hereabouts/contract';

/** A call that did not succeed, with words that can be shown as they are. */
export class Failure extends Error {
  constructor(
    readonly code: ErrorCode | 'no_answer',
    message: string,
    /** 0 when the server did not answer. The call may have landed all the same. */
    readonly status: number,
    readonly fields: FieldProblems = {},
  ) {
    super(message);
  }

  /** Whether the same call may succeed later. Anything else is the server's final word. */
  get isPassing(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export function refusal({ code, message, fields }: ErrorBody): Failure {
  // A newer server may know codes that this build does not.
  return new Failure(code, message, errorKinds[code]?.status ?? 400, fields);
}

export function noAnswer(): Failure {
  return new Failure('no_answer', 'No answer from Hereabouts. Check your connection.', 0);
}

export function hasCode(error: unknown, code: Failure['code']): boolean {
  return error instanceof Failure && error.code === code;
}

export function describeError(error: unknown): string {
  return error instanceof Failure ? error.message : 'Something went wrong. Try again.';
}
