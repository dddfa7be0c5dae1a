import { afterAll } from 'vitest';

import { startTestServer, type TestServerOptions } from '@beehive/server/testing/testServer';

/** A server for all tests of a file. Await it at the top of the file. */
export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
