import path from 'node:path';
import * as z from 'zod';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  /** Where photos are kept, if not under `dataDir`. Several servers must share it. */
  filesDir?: string;
  databaseUrl?: string;
  /** For the one connection that listens, where `databaseUrl` leads to a pooler in transaction mode. */
  databaseListenUrl?: string;
  /** The base of links in mail. The listening address, if left out. */
  publicUrl?: string;
  smtpUrl?: string;
  /** The sender of mail. `no-reply` at the host of the links, if left out. */
  mailFrom?: string;
  /** How many proxies stand in front, or their addresses. Without it, only one on loopback is believed. */
  trustProxy?: number | string[];
  /** With `invited`, a new account needs an invite, and the operator adds organisations. */
  signUp: 'open' | 'invited';
  /** The built web app. Without it, only the API is served. */
  webDir?: string;
  googleMapsBrowserKey?: string;
}

const PORT_RANGE = 'must be a whole number from 0 to 65535';

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function readProxies(typed: string): number | string[] {
  if (/^(true|false)$/i.test(typed)) return Number(/true/i.test(typed));
  return /^\d$/.test(typed) ? Number(typed) : typed.split(/\s*,\s*/);
}

/** An address that may hold a password. One with no host names a PostgreSQL socket. */
function serviceUrl(scheme: RegExp, spelling: string): z.ZodOptional<z.ZodString> {
  return z
    .string()
    .regex(scheme, { error: `must start with ${spelling}`, abort: true })
    .refine(
      (url) => URL.canParse(url.replace('@/', '@localhost/')),
      'is not a valid URL. In a password, write / as %2F, # as %23 and ? as %3F',
    )
    .optional();
}

const environment = z.object({
  GOOGLE_MAPS_BROWSER_KEY: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65535, PORT_RANGE).default(8080),
  DATA_DIR: z.string().default('data'),
  FILES_DIR: z.string().optional(),
  DATABASE_URL: serviceUrl(/^postgres(ql)?:\/\//, 'postgres://'),
  DATABASE_LISTEN_URL: serviceUrl(/^postgres(ql)?:\/\//, 'postgres://'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must start with https:// or http://' }).optional(),
  SMTP_URL: serviceUrl(/^smtps?:\/\//, 'smtp:// or smtps://'),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address').optional(),
  SIGN_UP: z.enum(['open', 'invited'], 'must be open or invited').default('open'),
  TRUST_PROXY: z
    .string()
    .transform(readProxies)
    .refine(
      (proxies) =>
        typeof proxies === 'number' ||
        proxies.every((each) => proxyAddress.safeParse(each).success && !each.endsWith('/0')),
      'must be the number of proxies in front, or their addresses or ranges with commas between',
    )
    .optional(),
});

/** A problem that the operator can fix. It is shown as one line, with no stack trace. */
export class OperatorError extends Error {}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new OperatorError(
      parsed.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`).join('\n'),
    );
  }
  const { data } = parsed;
  return {
    googleMapsBrowserKey: data.GOOGLE_MAPS_BROWSER_KEY,
    host: data.HOST,
    port: data.PORT,
    dataDir: path.resolve(data.DATA_DIR),
    filesDir: data.FILES_DIR && path.resolve(data.FILES_DIR),
    databaseUrl: data.DATABASE_URL,
    databaseListenUrl: data.DATABASE_LISTEN_URL,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    signUp: data.SIGN_UP,
    trustProxy: data.TRUST_PROXY,
  };
}

export const SETTINGS_HELP = `
Settings come from the environment:
  HOST, PORT               where to listen (127.0.0.1, 8080)
  DATA_DIR                 the folder of the embedded database (./data)
  FILES_DIR                the folder of the photos, which several servers share (DATA_DIR/files)
  DATABASE_URL             PostgreSQL, in place of the embedded database
  DATABASE_LISTEN_URL      the same database, past a pooler in transaction mode
  PUBLIC_URL               the address that people open, for links in mail
  SMTP_URL                 the mail server for sign-in links and notices
  MAIL_FROM                the sender of that mail
  SIGN_UP                  open to anybody, or for the invited alone (open)
  TRUST_PROXY              the proxies whose forwarded addresses are believed (one on loopback)
  GOOGLE_MAPS_BROWSER_KEY  shows a map in the web app's branch form`;

export const settingNames = Object.keys(environment.shape);
