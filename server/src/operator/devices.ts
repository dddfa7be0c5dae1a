import { sql } from 'kysely';
import { z } from 'zod';

import { imeiSchema } from '@beehive/core/api/fields';

import type { Db } from '../database/database';
import { ApiError, invalidField } from '../http/errors';
import { hashSecret } from '../secrets';
import { SHORTEST_SECRET } from '../settings';

export const deviceSchema = z
  .object({
    imei: imeiSchema,
    deviceKey: z
      .string('must be text')
      .trim()
      .min(SHORTEST_SECRET, `must have at least ${SHORTEST_SECRET} characters, or it could be guessed`)
      .max(200, 'must have at most 200 characters')
      .regex(/^[!-~]+$/, 'must be ASCII with no spaces'),
  })
  .refine(({ imei, deviceKey }) => deviceKey.replace(imei, '').length >= SHORTEST_SECRET, {
    path: ['deviceKey'],
    error: `must have at least ${SHORTEST_SECRET} characters besides the IMEI, which is no secret`,
  });

/** One device, or a list of them. */
export const devicesSchema = z.preprocess(
  (given, context) => {
    if (Array.isArray(given)) return given;
    // Checked alone first, so that a fault is named `imei` and not `0.imei`.
    for (const issue of deviceSchema.safeParse(given).error?.issues ?? []) context.addIssue({ ...issue });
    return [given];
  },
  z.array(deviceSchema).min(1, 'must name a device'),
);

export const registeredSchema = z.object({
  registered: z.number(),
  /** Those of the IMEIs that an account has already. Its scale now reports with the maker's key alone. */
  alreadyAdded: z.array(z.string()),
});

export type Device = z.infer<typeof deviceSchema>;

/** Stores all of the keys or none. A key replaces the IMEI's earlier one. */
export async function registerDevices(db: Db, devices: Device[]): Promise<z.infer<typeof registeredSchema>> {
  const hashes = new Map<string, string>();
  for (const { imei, deviceKey } of devices) {
    const keyHash = hashSecret(deviceKey);
    if ((hashes.get(imei) ?? keyHash) !== keyHash)
      throw invalidField('imei', `${imei} is listed twice, with different keys`);
    hashes.set(imei, keyHash);
  }
  const { rows } = await sql<{ imei: string }>`
    with registered as (
      insert into device_keys (imei, key_hash, from_maker)
      select key, value, true from json_each_text(${JSON.stringify(Object.fromEntries(hashes))}::text::json)
      on conflict (imei) do update set key_hash = excluded.key_hash, from_maker = true
      returning imei
    )
    select imei from registered join scales using (imei) order by imei
  `.execute(db);
  return { registered: hashes.size, alreadyAdded: rows.map(({ imei }) => imei) };
}

export interface Claim {
  name: string;
  email: string;
  readings: number;
}

export async function findClaim(db: Db, imei: string): Promise<Claim> {
  const { rows } = await sql<Claim>`
    select s.name, u.email, (select count(*) from measurements where scale_id = s.id) as readings
    from scales s join users u on u.id = s.owner_id where s.imei = ${imei}
  `.execute(db);
  if (!rows[0]) throw new ApiError(404, 'not_found', `No account has the IMEI ${imei}, so it is free`);
  return rows[0];
}

/** Removes the scale from the account that has it, with its readings. */
export async function freeImei(db: Db, imei: string): Promise<Claim> {
  const claim = await findClaim(db, imei);
  await db.deleteFrom('scales').where('imei', '=', imei).execute();
  return claim;
}
