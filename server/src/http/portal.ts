import fastifyStatic from '@fastify/static';

import type { App } from '../feature';
import { PORTAL_DIR } from '../paths';

export async function servePortal(app: App, root = PORTAL_DIR): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false });
  const open = { config: { caller: 'anyone' } } as const;
  for (const url of ['/', '/app']) app.get(url, open, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', open, ({ params: { '*': file } }, reply) => {
    // Built files carry a hash in their name. An address with no extension is one of the app's own screens.
    if (file.startsWith('assets/')) return reply.sendFile(file, { immutable: true, maxAge: '1y' });
    return reply.sendFile(file.includes('.') ? file : 'index.html');
  });
}
