import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { PACKAGE_ROOT } from '../package-root.ts';
import { Refusal } from '../refusal.ts';

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // React Native for Web and the console's components write their styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  mediaSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Serves the app's web build at /app/ and the console at /console/. Their own paths all get index.html. */
export async function serveWebBuilds(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: false,
  });
  await app.register(compress, { encodings: ['gzip'] });
  app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  for (const name of ['app', 'console']) {
    const root = join(PACKAGE_ROOT, 'dist', name);
    if (!existsSync(root)) continue;
    await app.register(
      async (scope) => {
        await scope.register(serveStatic, {
          root,
          index: false,
          wildcard: false,
          maxAge: '1y',
          immutable: true,
          globIgnore: ['index.html'],
        });
        const sendIndex = { schema: { hide: true } };
        for (const path of ['/', '/*']) {
          scope.get(path, sendIndex, (request, reply) => {
            if (['.js', '.css'].includes(extname(request.url))) throw new Refusal('not_found');
            return reply.sendFile('index.html', { maxAge: 0, immutable: false });
          });
        }
      },
      { prefix: `/${name}` },
    );
  }
}
