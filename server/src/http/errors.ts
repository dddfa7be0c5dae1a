import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodError } from 'zod';

import type { ErrorBody } from '@beehive/core/api/error';
import { MAX_BODY_BYTES } from '@beehive/core/limits';

/** A refusal whose code and message are meant for the caller. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function invalidField(field: string, problem: string): ApiError {
  return new ApiError(400, 'invalid_input', `${field} ${problem}`, field);
}

export function scaleNotFound(): ApiError {
  return new ApiError(404, 'not_found', 'No such scale');
}

export function fromSchemaError({ issues: [issue] }: ZodError, part: string): ApiError {
  // An id that is no UUID names nothing, like any other unknown id.
  if (part === 'params') return new ApiError(404, 'not_found', 'Nothing has that id');
  const field = issue?.path.join('.') || part;
  const problem = issue?.message ?? '';
  return /^[a-z]/.test(problem)
    ? invalidField(field, problem)
    : new ApiError(400, 'invalid_input', `${field}: ${problem}`, field);
}

/** By constraint name, SQLSTATE or Fastify's error code. */
const KNOWN_ERRORS: Record<string, ApiError> = {
  imei_has_one_owner: new ApiError(409, 'scale_already_registered', 'Scale already registered', 'imei'),
  main_scale_has_same_owner: invalidField('parentScaleId', 'must be one of your own scales'),
  groups_are_one_level: new ApiError(
    400,
    'nested_auxiliary',
    'An auxiliary scale cannot itself have auxiliary scales',
    'parentScaleId',
  ),
  '42501': new ApiError(403, 'owner_only', "Only the scale's owner can do this"),
  P0002: scaleNotFound(),
  FST_ERR_CTP_BODY_TOO_LARGE: new ApiError(
    413,
    'body_too_large',
    `A request may hold at most ${MAX_BODY_BYTES / 2 ** 20} MB`,
  ),
  FST_ERR_CTP_INVALID_JSON_BODY: new ApiError(400, 'invalid_json', 'The body is not valid JSON'),
};

function toApiError(error: FastifyError & { constraint?: string }): ApiError {
  if (error instanceof ApiError) return error;
  const known = KNOWN_ERRORS[error.constraint ?? ''] ?? KNOWN_ERRORS[error.code];
  if (known) return known;
  if (error.statusCode && error.statusCode < 500)
    return new ApiError(error.statusCode, 'bad_request', error.message);
  return new ApiError(500, 'server_error', 'The server failed; try again');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, field } = toApiError(error);
  if (status >= 500)
    request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  void reply.code(status).send({ code, message, field } satisfies ErrorBody);
}
