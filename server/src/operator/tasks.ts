import { z } from 'zod';

import { imeiSchema } from '@beehive/core/api/fields';
import { releaseSchema } from '@beehive/core/api/firmware';
import { newsSchema } from '@beehive/core/api/notification';

import { systemClock } from '../clock';
import type { Db } from '../database/database';
import { queueNews } from '../delivery/outbox';
import { publishRelease } from '../firmware/releases';
import { fromSchemaError } from '../http/errors';
import { backUp } from './backup';
import { type Claim, devicesSchema, findClaim, freeImei, registerDevices } from './devices';
import type { RowCounts } from './snapshot';

/** Checks what was typed, does the work, and gives the words for the terminal. */
type Task = (db: Db, given: unknown) => Promise<string>;

function task<Input>(schema: z.ZodType<Input>, run: (db: Db, input: Input) => Promise<string>): Task {
  return async (db, given) => {
    const { data, error } = schema.safeParse(given);
    if (error) throw fromSchemaError(error, 'input');
    return run(db, data);
  };
}

function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function describeRows({ users = 0, scales = 0, measurements = 0 }: RowCounts): string {
  return `${counted(users, 'account')}, ${counted(scales, 'scale')} and ${counted(measurements, 'reading')}`;
}

function describeClaim({ name, email, readings }: Claim): string {
  return `the scale "${name}" of ${email}, with ${counted(readings, 'reading')}`;
}

/** The jobs that run in whichever process holds the database: the command's own, or the server's. */
export const TASKS = {
  backup: task(
    z.string(),
    async (db, file) => `Backed up ${describeRows(await backUp(db, file))} to ${file}`,
  ),

  registerKeys: task(devicesSchema, async (db, devices) => {
    const { registered, alreadyAdded } = await registerDevices(db, devices);
    const notes = alreadyAdded.map((imei) => `${imei} is in an account already, and now needs this key.`);
    return [`Registered ${counted(registered, 'key')}.`, ...notes].join('\n');
  }),

  freeImei: task(z.object({ imei: imeiSchema, yes: z.boolean() }), async (db, { imei, yes }) =>
    yes
      ? `Removed ${describeClaim(await freeImei(db, imei))}. ${imei} can be added again.`
      : `${imei} is ${describeClaim(await findClaim(db, imei))}.\nNothing was changed. To remove them for good, add --yes.`,
  ),

  publishFirmware: task(releaseSchema, async (db, release) => {
    const { version } = await publishRelease(db, release);
    return `Published firmware ${version}. Owners of scales with an older version can install it.`;
  }),

  sendNews: task(newsSchema, async (db, news) => {
    const { recipients } = await queueNews(db, news, systemClock.now());
    return `Queued for ${counted(recipients, 'account')} with news switched on. A running server sends it.`;
  }),
};

export type TaskName = keyof typeof TASKS;
