import { httpClient } from './testServer';

export interface Route {
  /** Like `GET /scales/{id}/yield`. */
  name: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  caller: 'user' | 'device' | 'operator' | 'anyone';
  /** JSON Schemas. */
  body?: any;
  query: Record<string, any>;
}

/** From the server's own description, so that no new route escapes a test that walks them all. */
export async function listRoutes(url: string): Promise<Route[]> {
  const { paths } = (await httpClient(url).get('/openapi.json')).body;
  return Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([method, { security, requestBody, parameters = [] }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method as Route['method'],
      path,
      caller: (Object.keys(security[0] ?? {})[0] ?? 'anyone') as Route['caller'],
      body: requestBody?.content['application/json'].schema,
      query: Object.fromEntries(
        parameters.filter((each) => each.in === 'query').map(({ name, schema }) => [name, schema]),
      ),
    })),
  );
}

export const ADMIN_TOKEN = 'a-token-for-the-operator';

export const RELEASE = {
  version: '1.5.0',
  url: 'https://firmware.example/1.5.0.bin',
  sha256: 'ab'.repeat(32),
};

/** A body that each route accepts. */
export const GOOD_BODIES: Record<string, unknown> = {
  'POST /auth/request': { email: 'someone@example.org' },
  'POST /auth/verify': { email: 'someone@example.org', code: '000000' },
  'PATCH /me': { language: 'de' },
  'POST /scales': { imei: '490154203237518', name: 'Orchard' },
  'PATCH /scales/{id}': { name: 'Renamed' },
  'POST /scales/{id}/backfill': { readings: [{ grossKg: 40, batteryPct: 80 }] },
  'POST /scales/{id}/shares': { validDays: 7 },
  'POST /shares/redeem': { code: 'ABCDEFGH' },
  'PUT /prefs': [{ type: 'news', push: true }],
  'POST /devices': { pushToken: 'token', platform: 'android' },
  'POST /admin/news': { title: 'Spring', body: 'Check the stores.' },
  'POST /admin/firmware': RELEASE,
};
