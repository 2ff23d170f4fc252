import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';

export interface ProxyTrust {
  /** Whether the party at this address, `hop` steps from the server, may say who came before it. */
  trusted: string[] | ((address: string, hop: number) => boolean);
  watch?: (app: FastifyInstance) => void;
}

function isLoopback(address = ''): boolean {
  return address === '::1' || /^(::ffff:)?127(\.\d+){3}$/.test(address);
}

/** The person opened some address other than this machine's own, so something passed their request on. */
function wasPassedOn({ host, origin }: IncomingHttpHeaders): boolean {
  const names = [origin, host && `http://${host}`].map((url) => URL.parse(url ?? '')?.hostname);
  return names.some((name) => name && !['localhost', '[::1]', '0.0.0.0'].includes(name) && !isLoopback(name));
}

/**
 * With no setting, a proxy on this machine is believed about the one address that it added. One that adds none would
 * pass on whatever a visitor claims, so it is believed only until it is seen to do that.
 */
export function proxyTrust({ trustProxy }: Settings): ProxyTrust {
  if (typeof trustProxy === 'number') return { trusted: (_address, hop) => hop < trustProxy };
  if (trustProxy) return { trusted: trustProxy };
  let addsAddresses = true;
  return {
    trusted: (address, hop) => addsAddresses && hop === 0 && isLoopback(address),
    watch: (app) =>
      app.addHook('onRequest', ({ method, headers, socket, log }, _reply, done) => {
        // A monitor's reads may name the public host without coming through it.
        const isUnnamed = addsAddresses && method === 'POST' && !('x-forwarded-for' in headers);
        if (isUnnamed && isLoopback(socket.remoteAddress) && wasPassedOn(headers)) {
          addsAddresses = false;
          log.warn(
            'The proxy in front adds no X-Forwarded-For, so everybody shares the limits of one address. Make it add that header, and restart this server.',
          );
        }
        done();
      }),
  };
}
