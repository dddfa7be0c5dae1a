import fastifyCompress from '@fastify/compress';

import type { App } from '../feature';
import { isLoopback } from './loopback';

const SMALLEST_WORTH_COMPRESSING = 2048;

/** Large replies are compressed for callers that ask, except over loopback, where it costs more than it saves. */
export async function compressReplies(app: App): Promise<void> {
  app.addHook('onRequest', ({ headers, socket, url }, _reply, done) => {
    const isDirect = !headers['x-forwarded-for'] && !url.startsWith('/app/');
    if (headers['accept-encoding'] && isDirect && isLoopback(socket.remoteAddress ?? ''))
      delete headers['accept-encoding'];
    done();
  });
  await app.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    threshold: SMALLEST_WORTH_COMPRESSING,
    globalDecompression: false,
  });
}
