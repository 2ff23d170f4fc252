import { hash, randomUUIDv7 } from 'node:crypto';
import { glob, mkdir, rm, writeFile } from 'node:fs/promises';
import { isIPv6 } from 'node:net';
import path from 'node:path';
import type { Settings } from './settings.ts';

/** For the whole exchange. Shorter than the app's own patience, so that it hears of a mail server that is down. */
const SMTP_TIMEOUT_MS = 10_000;
const ADDRESS = /\S+@\S+/g;

export interface Mail {
  to: string;
  subject: string;
  /** `raw` is a whole MIME part, with its headers. */
  text: string | { raw: string };
  html?: string;
}

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
  response?: string;
}

/** Servers use the same codes for a missing mailbox and for a refusal to relay, so only their words tell. */
function namesNoMailbox({ command, responseCode = 0, response = '' }: SmtpError): boolean {
  const words = response.replace(ADDRESS, '');
  return (
    command === 'RCPT TO' &&
    responseCode >= 500 &&
    /no such|(user|recipient|mailbox) (unknown|not found)|unknown (user|recipient|mailbox)|not exist/i.test(
      words,
    ) &&
    !/sender|denied/i.test(words)
  );
}

/** Its message is for the log, and names no address. */
export class MailFailure extends Error {
  /** The mail server works, and knows no such address. */
  readonly isUnknownMailbox: boolean;
  /** It refused this address, and may take others. */
  readonly isAboutRecipient: boolean;

  constructor(error: SmtpError) {
    const said =
      error.name === 'AbortError'
        ? `It took over ${SMTP_TIMEOUT_MS / 1000} seconds.`
        : error.message.replace(ADDRESS, '(address)');
    super(`The mail server did not take a message (${error.code}): ${said}`);
    this.isUnknownMailbox = namesNoMailbox(error);
    this.isAboutRecipient = error.command === 'RCPT TO';
  }
}

function holdsPassword(smtpUrl: string): boolean {
  const { username, password, searchParams } = new URL(smtpUrl);
  return !!(username || password) || [...searchParams.keys()].some((name) => name.startsWith('auth'));
}

/** Never taken from a request, whose Host header anybody can choose. */
export function linkBase({ publicUrl, host, port }: Settings): string {
  if (publicUrl) return publicUrl;
  const reachable = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}

function mailFolder({ dataDir }: Settings): string {
  return path.join(dataDir, 'mail');
}

/** Ends each file's name, so that one person's mail can be found without reading everybody's. */
function fileEnding(address: string): string {
  return `-${hash('sha256', address).slice(0, 16)}.eml`;
}

/** The server calls this as it starts, so that no punch waits for it. The reading threads never do. */
export function loadMailer(): Promise<typeof import('nodemailer')> {
  return import('nodemailer');
}

export async function sendMail(settings: Settings, { to, ...mail }: Mail): Promise<void> {
  const { createTransport } = await loadMailer();
  const from = settings.mailFrom ?? `Gig Workforce <no-reply@${new URL(linkBase(settings)).hostname}>`;
  const message = { ...mail, from, to: { name: '', address: to } };

  if (!settings.smtpUrl) {
    const composed = await createTransport({ streamTransport: true, buffer: true }).sendMail(message);
    await mkdir(mailFolder(settings), { recursive: true, mode: 0o700 });
    await writeFile(path.join(mailFolder(settings), randomUUIDv7() + fileEnding(to)), composed.message, {
      mode: 0o600,
    });
    return;
  }

  try {
    const transport = createTransport({ url: settings.smtpUrl, requireTLS: holdsPassword(settings.smtpUrl) });
    await transport.sendMail({ ...message, signal: AbortSignal.timeout(SMTP_TIMEOUT_MS) });
  } catch (error) {
    throw new MailFailure(error as SmtpError);
  }
}

export async function eraseMailTo(settings: Settings, address: string): Promise<void> {
  const folder = mailFolder(settings);
  for await (const file of glob(`*${fileEnding(address)}`, { cwd: folder })) {
    await rm(path.join(folder, file), { force: true });
  }
}
