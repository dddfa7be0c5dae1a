import { randomInt } from 'node:crypto';
import { createInterface } from 'node:readline';

import { type Command, InvalidArgumentError, Option } from 'commander';
import { IANAZone } from 'luxon';

import { imeiSchema } from '@beehive/core/api/fields';
import { MAX_NAME_LENGTH } from '@beehive/core/api/scale';
import { imeiFromSerial } from '@beehive/core/imei';

import { Beekeeper } from '../account';
import type { Uplink } from '../client';
import { InputError } from '../inputError';

export interface TargetOptions {
  server: string;
  email?: string;
  code?: string;
  token?: string;
  imei?: string;
  key?: string;
  name?: string;
  timeZone?: string;
}

/** The scale to report as, and its owner if they signed in. */
export interface Target extends Uplink {
  imei: string;
  beekeeper: Beekeeper | null;
}

/** Has commander check an option by one of core's schemas. */
export function checkedBy<Value>(schema: {
  safeParse(text: string): { data?: Value; error?: { issues: { message: string }[] } };
}): (text: string) => Value {
  return (text) => {
    const { data, error } = schema.safeParse(text);
    if (data === undefined) throw new InvalidArgumentError(`It ${error?.issues[0]?.message}.`);
    return data;
  };
}

function parseServer(text: string): string {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    throw new InvalidArgumentError('It must be an address like http://127.0.0.1:3000.');
  }
  // The portal's address is the one that people have at hand.
  return new URL(text).href.replace(/\/(app\/?)?$/, '');
}

function parseTimeZone(text: string): string {
  if (!IANAZone.isValidZone(text))
    throw new InvalidArgumentError('It must be a zone like Europe/Paris or UTC.');
  return text;
}

export function withTargetOptions(command: Command): Command {
  const localServer = `http://127.0.0.1:${process.env.PORT?.trim() || 3000}`;
  return command
    .option('--server <url>', 'the server', parseServer, localServer)
    .option('--email <address>', 'sign in with this address; asks for the mailed code')
    .option('--code <digits>', 'a code that you already have, or 000000 on the stand-in')
    .addOption(new Option('--token <token>', 'a session token, in place of --email').env('BEEHIVE_TOKEN'))
    .option('--imei <digits>', "the scale's IMEI (default: a made-up one)", checkedBy(imeiSchema))
    .addOption(
      new Option('--key <key>', 'the key of a scale that is already added').env('BEEHIVE_DEVICE_KEY'),
    )
    .option('--name <text>', 'the name of a new scale')
    .option('--time-zone <zone>', 'the zone of a new scale, and of times that name none', parseTimeZone);
}

async function askForCode(server: string, email: string): Promise<string> {
  await Beekeeper.requestCode(server, email);
  console.log(
    `Enter the code that was mailed to ${email}. If the server sends no mail, its terminal names the file.`,
  );
  const lines = createInterface({ input: process.stdin });
  const answer = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (answer.done)
    throw new InputError('No code was entered. Run this again with --code and the mailed code.');
  return answer.value;
}

async function signIn({ server, email, code, token }: TargetOptions): Promise<Beekeeper | null> {
  if (email) return Beekeeper.signIn(server, email, code ?? (await askForCode(server, email)));
  return token ? new Beekeeper(server, token) : null;
}

/** Uses the scale whose key was given, or else adds a new one to the account. */
export async function openTarget(options: TargetOptions, defaultName: string): Promise<Target> {
  const { server: serverUrl, key } = options;
  if (key && !options.imei) throw new InputError('--key needs the --imei of its scale.');
  const imei = options.imei ?? imeiFromSerial(randomInt(1e12));
  const beekeeper = await signIn(options);
  if (key) return { serverUrl, imei, deviceKey: key, beekeeper };
  if (!beekeeper)
    throw new InputError('Give --email to add a new scale, or --imei and --key of one that you added.');

  const { name, deviceKey } = await beekeeper.addScale({
    imei,
    name: options.name ?? defaultName.slice(0, MAX_NAME_LENGTH),
    timeZone: options.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  if (deviceKey === null)
    throw new InputError(`Added "${name}". Its maker registered its key: give that as --key.`);
  console.log(`Added "${name}". To use it again: --imei ${imei} --key=${deviceKey}`);
  return { serverUrl, imei, deviceKey, beekeeper };
}
