import { errorSchema } from '@beehive/core/api/error';
import { type Report, type ReportReply, reportReplySchema } from '@beehive/core/api/ingest';
import { SECOND_MS } from '@beehive/core/time';

const TIMEOUT_MS = 60 * SECOND_MS;

/** Where a scale reports, and the key that proves who it is. */
export interface Uplink {
  serverUrl: string;
  deviceKey: string;
}

export interface ApiCall {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  path: string;
  bearer?: string;
  body?: unknown;
}

/** The server did not answer (`status` is null), or answered with an error. */
export class ServerError extends Error {
  readonly status: number | null;

  constructor(message: string, status: number | null) {
    super(message);
    this.status = status;
  }
}

/** Calls the public API and returns the JSON of its reply, or null if it has none. */
export async function callServer(
  serverUrl: string,
  { method, path, bearer, body }: ApiCall,
): Promise<unknown> {
  // Also for a reply that breaks off, or a web page in place of the API.
  const noAnswer = (): never => {
    throw new ServerError(`No answer from the API at ${serverUrl}. Is the server running there?`, null);
  };
  const response = await fetch(`${serverUrl}${path}`, {
    method,
    headers: {
      ...(bearer !== undefined && { authorization: `Bearer ${bearer}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(noAnswer);
  const reply: unknown =
    response.status === 204 ? null : await response.json().catch(response.ok ? noAnswer : () => null);
  if (response.ok) return reply;
  const reason = errorSchema.safeParse(reply).data?.message ?? response.statusText;
  throw new ServerError(`${method} ${path} was refused (${response.status}): ${reason}`, response.status);
}

export async function sendReport({ serverUrl, deviceKey }: Uplink, report: Report): Promise<ReportReply> {
  const reply = await callServer(serverUrl, {
    method: 'POST',
    path: '/ingest',
    bearer: deviceKey,
    body: report,
  });
  return reportReplySchema.parse(reply);
}
