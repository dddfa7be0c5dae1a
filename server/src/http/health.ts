import { sql } from 'kysely';

import type { Feature } from '../feature';
import { ApiError } from './errors';

export const health: Feature = (app, { database }) => {
  app.get(
    '/health',
    { config: { caller: 'anyone' }, schema: { summary: '200 while the database answers' } },
    async () => {
      await sql`select 1`.execute(database.db).catch(() => {
        throw new ApiError(503, 'database_unavailable', 'The database does not answer');
      });
      return { status: 'ok' };
    },
  );
};
