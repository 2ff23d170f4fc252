import fastifyStatic from '@fastify/static';
import { notFound } from '@gig/core/errors';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';
import { guardPages } from './headers.ts';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\./;

/** Serves the built web app, and its page for any address that the app's own navigation may know. */
export async function serveWebApp(app: FastifyInstance, settings: Settings): Promise<void> {
  const { webDir } = settings;
  await app.register(async (pages) => {
    await guardPages(pages, settings);
    if (webDir) {
      await pages.register(fastifyStatic, {
        root: webDir,
        // A checkout serves the API before its web app has been built.
        suppressWarning: true,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (reply, file) =>
          void reply.header(
            'cache-control',
            NAMED_BY_CONTENT.test(file) ? 'max-age=31536000, immutable' : 'no-cache',
          ),
      });
    }
    pages.setNotFoundHandler(async (request, reply) => {
      if (!webDir || request.method !== 'GET' || !request.headers.accept?.includes('text/html'))
        throw notFound();
      return reply.sendFile('index.html');
    });
  });
}
