import type { ErrorBody } from '@beehive/core/api/error';

/** A failed call. With no answer from our server, `code` is `unreachable` and `status` is 0. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.field = body.field;
  }
}
