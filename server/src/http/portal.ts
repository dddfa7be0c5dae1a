import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';

import type { App } from '../feature';
import { PORTAL_DIR } from '../paths';
import type { Settings } from '../settings';

function contentSecurityPolicy({ mapboxToken }: Settings): Record<string, string[]> {
  const self = ["'self'"];
  const tiles = mapboxToken ? ['https://api.mapbox.com'] : [];
  return {
    'default-src': ["'none'"],
    'script-src': self,
    // react-native-web and styled-components write their styles at run time.
    'style-src': [...self, "'unsafe-inline'"],
    'img-src': [...self, 'data:', 'blob:', ...tiles],
    'font-src': self,
    'connect-src': self,
    'worker-src': self,
    'manifest-src': self,
    'base-uri': ["'self'"],
    'form-action': ["'none'"],
    'frame-ancestors': ["'none'"],
  };
}

export async function servePortal(app: App, settings: Settings, root = PORTAL_DIR): Promise<void> {
  // A scope of its own, so that API calls do not pay for these headers.
  await app.register(async (portal) => {
    await portal.register(fastifyHelmet, {
      contentSecurityPolicy: { useDefaults: false, directives: contentSecurityPolicy(settings) },
      strictTransportSecurity: { includeSubDomains: false },
      xFrameOptions: { action: 'deny' },
      // Mapbox restricts a public token by the origin that uses it.
      referrerPolicy: { policy: 'strict-origin' },
    });
    await portal.register(fastifyStatic, { root, serve: false, suppressWarning: true });
    const open = { config: { caller: 'anyone' }, schema: { hide: true } } as const;
    for (const url of ['/', '/app']) portal.get(url, open, (_request, reply) => reply.redirect('/app/'));
    portal.get<{ Params: { '*': string } }>('/app/*', open, ({ params: { '*': file } }, reply) => {
      // Built files carry a hash in their name. An address with no extension is one of the app's own screens.
      if (file.startsWith('assets/')) return reply.sendFile(file, { immutable: true, maxAge: '1y' });
      reply.header('cache-control', 'no-cache');
      return reply.sendFile(file.includes('.') ? file : 'index.html', { cacheControl: false });
    });
  });
}
