import { BlockList, isIP } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

/** A fault that the operator can mend. It is printed without a stack. */
export class StartupError extends Error {}

const environmentSchema = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_DIR: z.string().optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'must hold an e-mail address')
    .default('Beehive Scale <beehive@localhost>'),
  ADMIN_TOKEN: z.string().optional(),
  WEATHER_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' }).optional(),
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'must be a public token, starting with pk.').optional(),
});

export interface Settings {
  /** In memory, with the code 000000 and no rate limits. */
  standIn: boolean;
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailDir: string;
  mailFrom: string;
  adminToken?: string;
  weatherUrl?: string;
  mapboxToken?: string;
}

function isLoopback(host: string): boolean {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  return host === 'localhost' || loopback.check(host, isIP(host) === 6 ? 'ipv6' : 'ipv4');
}

export function readSettings(environment: NodeJS.ProcessEnv, standIn: boolean): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new StartupError(
      parsed.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'),
    );
  }
  const env = parsed.data;
  if (standIn && !isLoopback(env.HOST)) {
    throw new StartupError(
      `HOST: the stand-in lets anyone sign in, so it listens only on loopback, not ${env.HOST}`,
    );
  }
  const defaultMailDir = standIn
    ? path.join(tmpdir(), `beehive-mail-${process.pid}`)
    : path.join(env.DATA_DIR, 'mail');
  return {
    standIn,
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: standIn ? undefined : env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailDir: path.resolve(env.MAIL_DIR ?? defaultMailDir),
    mailFrom: env.MAIL_FROM,
    adminToken: env.ADMIN_TOKEN,
    weatherUrl: env.WEATHER_URL,
    mapboxToken: env.MAPBOX_TOKEN,
  };
}
