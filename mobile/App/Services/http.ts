import axios, { type AxiosError } from 'axios';

import { errorSchema } from '@beehive/core/api/error';
import { SECOND_MS } from '@beehive/core/time';

import { ApiError } from './ApiError';
import { noteAnswer } from './connectivity';
import { endSession, useSession } from './session';

/** Calls our API as the signed-in user, and rejects with an `ApiError`. */
export const http = axios.create({ timeout: 20 * SECOND_MS });

/** The header for a request that goes around `http`, such as a file download. */
export function authorization(): string | undefined {
  const { session } = useSession.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

http.interceptors.request.use(
  (request) => {
    request.baseURL = useSession.getState().serverUrl;
    request.headers.Authorization = authorization();
    return request;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    noteAnswer(true);
    return response;
  },
  async (error: AxiosError) => {
    if (error.code === 'ERR_CANCELED') throw error;
    const status = error.response?.status ?? 0;
    const body = errorSchema.safeParse(error.response?.data).data;
    noteAnswer(body !== undefined);
    // A late 401 for an earlier session must not end the present one.
    if (status === 401 && error.config?.headers.Authorization === authorization())
      await endSession('expired');
    // An answer in another shape came from a proxy or a captive portal.
    throw body
      ? new ApiError(status, body)
      : new ApiError(0, { code: 'unreachable', message: error.message });
  },
);
