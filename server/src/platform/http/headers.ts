import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';

type Sources = Record<string, string[]>;

const SELF = "'self'";
const NONE = "'none'";

const ownSources: Sources = {
  defaultSrc: [SELF],
  scriptSrc: [SELF],
  // React Native for Web writes its style sheets at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  // A chosen photo is shrunk from a blob.
  imgSrc: [SELF, 'data:', 'blob:'],
  fontSrc: [SELF],
  connectSrc: [SELF],
  workerSrc: [SELF],
  formAction: [SELF],
  objectSrc: [NONE],
  baseUri: [NONE],
  frameAncestors: [NONE],
};

const googleMapsSources: Sources = {
  scriptSrc: ['https://maps.googleapis.com', 'https://maps.gstatic.com'],
  styleSrc: ['https://fonts.googleapis.com'],
  imgSrc: ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'],
  fontSrc: ['https://fonts.gstatic.com'],
  connectSrc: ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com', 'data:', 'blob:'],
  workerSrc: ['blob:'],
};

/** The few headers that matter to every answer. They are worked out once, as the API sends them too. */
export function guardAnswers(app: FastifyInstance, { publicUrl }: Settings): void {
  const headers = {
    'x-content-type-options': 'nosniff',
    ...(publicUrl?.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

/** The policies that only a page needs. Helmet builds them for each request, so the API stays outside `pages`. */
export async function guardPages(pages: FastifyInstance, { googleMapsBrowserKey }: Settings): Promise<void> {
  const added = googleMapsBrowserKey ? googleMapsSources : {};
  const directives = Object.fromEntries(
    Object.entries(ownSources).map(([name, sources]) => [name, [...sources, ...(added[name] ?? [])]]),
  );
  await pages.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    // A Maps key is tied to the site by the origin in this header.
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: false,
  });
}
