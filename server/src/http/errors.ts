import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodError } from 'zod';

import type { ErrorBody } from '@beehive/core/api/error';
import { MAX_BODY_BYTES } from '@beehive/core/limits';

import { DatabaseUnavailableError } from '../database/unavailable';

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

const DISK_FULL = new ApiError(
  503,
  'disk_full',
  "The server's disk is full, so nothing was stored; try again later",
);
const UNAVAILABLE = new ApiError(503, 'database_unavailable', 'The database does not answer; try again');
const CLASH = new ApiError(409, 'conflict', 'Something else changed this at the same moment; try again');

/** By constraint name, SQLSTATE, SQLSTATE class or Fastify's error code. */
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
  '23503': CLASH,
  '40': UNAVAILABLE,
  '53': UNAVAILABLE,
  '53100': DISK_FULL,
  '58': UNAVAILABLE,
  FST_ERR_CTP_BODY_TOO_LARGE: new ApiError(
    413,
    'body_too_large',
    `A request may hold at most ${MAX_BODY_BYTES / 2 ** 20} MB`,
  ),
  FST_ERR_CTP_INVALID_JSON_BODY: new ApiError(400, 'invalid_json', 'The body is not valid JSON'),
};

export function toApiError(error: FastifyError & { constraint?: string }): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError)
    return /no space left/i.test(String(error.cause)) ? DISK_FULL : UNAVAILABLE;
  const code = String(error.code);
  const known = KNOWN_ERRORS[error.constraint ?? ''] ?? KNOWN_ERRORS[code] ?? KNOWN_ERRORS[code.slice(0, 2)];
  if (known) return known;
  if (error.statusCode && error.statusCode < 500)
    return new ApiError(error.statusCode, 'bad_request', error.message);
  return new ApiError(500, 'server_error', 'The server failed; try again');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, field } = toApiError(error);
  if (status >= 500)
    request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  if (status === 503) reply.header('retry-after', 10);
  void reply
    .code(status)
    .type('application/json')
    .send({ code, message, field } satisfies ErrorBody);
}

const UNREADABLE: Record<string, ApiError> = {
  ERR_HTTP_REQUEST_TIMEOUT: new ApiError(408, 'request_timeout', 'The request took too long to arrive'),
  HPE_HEADER_OVERFLOW: new ApiError(
    431,
    'headers_too_large',
    'The address and headers may hold at most 16 KB',
  ),
};

/** For what never became a request. */
export function replyToUnreadable(error: ConnectionError, socket: Socket): void {
  const { status, code, message } =
    UNREADABLE[error.code] ?? new ApiError(400, 'bad_request', 'This is not a valid HTTP request');
  const body = JSON.stringify({ code, message } satisfies ErrorBody);
  const headers = `content-type: application/json\r\ncontent-length: ${body.length}\r\nconnection: close`;
  if (socket.writable)
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}
