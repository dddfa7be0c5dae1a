import { sql } from 'kysely';

import type { Db } from '../database/database';
import { invalidField } from '../http/errors';

export interface TimeZones {
  names: string[];
  /** The zone's proper name, however it was typed. Refuses one that the database cannot work with. */
  spell(typed: string): string;
}

export async function loadTimeZones(db: Db): Promise<TimeZones> {
  // PostgreSQL reads a short name such as CET as a fixed offset, which would miss summer time.
  const { rows } = await sql<{ name: string }>`
    select name from pg_timezone_names where name ~ '^[A-Z][A-Za-z]+/' or name in ('UTC', 'GMT') order by name
  `.execute(db);
  const names = rows.map(({ name }) => name);
  const byLowerCase = new Map(names.map((name) => [name.toLowerCase(), name]));
  return {
    names,
    spell(typed) {
      const name = byLowerCase.get(typed.toLowerCase().replaceAll(' ', '_'));
      if (!name)
        throw invalidField('timeZone', `must be an IANA time zone such as Europe/Berlin, not "${typed}"`);
      return name;
    },
  };
}
