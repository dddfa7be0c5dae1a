import { defaultPref, type Pref, PREF_TYPES, prefsChangeSchema, prefsSchema } from '@beehive/core/api/prefs';

import { asUser } from '../database/asUser';
import type { Db } from '../database/database';
import type { Feature } from '../feature';

async function readPrefs(db: Db): Promise<Pref[]> {
  const chosen = await db.selectFrom('notificationPrefs').select(['type', 'push', 'email']).execute();
  return PREF_TYPES.map((type) => chosen.find((pref) => pref.type === type) ?? defaultPref(type));
}

export const prefs: Feature = (app, { database }) => {
  const response = { 200: prefsSchema };

  app.get('/prefs', { schema: { summary: 'What is sent by push and by e-mail', response } }, ({ userId }) =>
    asUser(database, userId, readPrefs),
  );

  app.put(
    '/prefs',
    { schema: { summary: 'Change the named types', body: prefsChangeSchema, response } },
    ({ userId, body }) =>
      asUser(database, userId, async (db) => {
        // In one order, so that two phones saving at once cannot deadlock.
        for (const change of body.toSorted((a, b) => a.type.localeCompare(b.type))) {
          await db
            .insertInto('notificationPrefs')
            .values({ ...defaultPref(change.type), ...change, userId })
            .onConflict((conflict) => conflict.columns(['userId', 'type']).doUpdateSet(change))
            .execute();
        }
        return readPrefs(db);
      }),
  );
};
