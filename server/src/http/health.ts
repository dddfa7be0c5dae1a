import { sql } from 'kysely';

import type { Feature } from '../feature';

export const health: Feature = (app, { database }) => {
  app.get(
    '/health',
    { config: { caller: 'anyone' }, schema: { summary: '200 while the database answers' } },
    async () => {
      await sql`select 1`.execute(database.db);
      return { status: 'ok' };
    },
  );
};
