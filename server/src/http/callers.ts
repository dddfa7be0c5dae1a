import type { FastifyRequest } from 'fastify';

import { findSessionUser } from '../accounts/sessions';
import type { App, Context } from '../feature';
import { hashSecret } from '../secrets';
import { ApiError } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A signed-in `user` unless it says otherwise. */
    caller?: 'user' | 'operator' | 'anyone';
  }
  interface FastifyRequest {
    userId: string;
  }
}

export function bearerToken(request: FastifyRequest): string {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Checks the caller before the body is read. */
export function requireCallers(app: App, { database, settings }: Context): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request) => {
    const { caller = 'user' } = request.routeOptions.config;
    if (caller === 'anyone' || request.is404) return;
    const token = bearerToken(request);
    if (caller === 'operator') {
      if (!settings.adminToken)
        throw new ApiError(404, 'not_found', "The operator's routes are off without ADMIN_TOKEN");
      if (hashSecret(token) === hashSecret(settings.adminToken)) return;
      throw new ApiError(401, 'unauthorized', 'The bearer token is not ADMIN_TOKEN');
    }
    const userId = await findSessionUser(database.db, token);
    if (!userId) throw new ApiError(401, 'unauthorized', 'Sign in again');
    request.userId = userId;
  });
}
