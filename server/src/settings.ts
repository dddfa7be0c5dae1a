import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { isLoopback } from './http/loopback';

/** A fault that the operator can mend. It is printed without a stack. */
export class StartupError extends Error {}

export const SHORTEST_SECRET = 16;

const PORT_RULE = 'must be a port number from 0 to 65535';
const PASSWORD_RULE = 'with any #, / or ? in its password percent-encoded';
const proxySchema = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: `must be a postgres:// address, ${PASSWORD_RULE}` })
    .optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: `must be an smtp:// or smtps:// address, ${PASSWORD_RULE}`,
    })
    .optional(),
  MAIL_DIR: z.string().optional(),
  MAIL_FROM: z
    .string()
    .regex(/[^\s<@]@[^\s>@]/, 'must hold an e-mail address')
    .default('Beehive Scale <beehive@localhost>'),
  ADMIN_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must be ASCII with no spaces')
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.toLowerCase().split(/[\s,]+/))
    .refine(
      (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success && !proxy.endsWith('/0')),
      "must list the proxies' addresses or subnets, such as 10.0.0.0/8, or be loopback",
    )
    .optional(),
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
  /** Whose X-Forwarded-For header is believed. */
  trustedProxies?: string[];
  weatherUrl?: string;
  mapboxToken?: string;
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
  const isReachable = !isLoopback(env.HOST) || env.TRUST_PROXY !== undefined;
  if (isReachable && env.ADMIN_TOKEN && env.ADMIN_TOKEN.length < SHORTEST_SECRET) {
    throw new StartupError(
      `ADMIN_TOKEN: must have at least ${SHORTEST_SECRET} characters on a server that others can reach`,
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
    trustedProxies: env.TRUST_PROXY,
    weatherUrl: env.WEATHER_URL,
    mapboxToken: env.MAPBOX_TOKEN,
  };
}
