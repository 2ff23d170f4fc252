import { hash, randomUUIDv7 } from 'node:crypto';
import { glob, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Settings } from '../settings.ts';

/** Shorter than the app's own patience, so that it hears of a mail server that is down. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  from: string;
  to: string;
  subject: string;
  /** ASCII lines. */
  lines: string[];
  html: string;
}

function mailFolder({ dataDir }: Settings): string {
  return path.join(dataDir, 'mail');
}

/** Ends each file's name, so that one person's mail can be found without reading everybody's. */
function fileEnding(address: string): string {
  return `-${hash('sha256', address).slice(0, 16)}.eml`;
}

export async function sendMail(settings: Settings, { to, lines, ...mail }: Mail): Promise<void> {
  const { createTransport } = await import('nodemailer');
  // Left unencoded, so that a link can be copied straight out of a mail file.
  const raw = ['Content-Type: text/plain; charset=us-ascii', '', ...lines].join('\r\n');
  const message = { ...mail, to: { name: '', address: to }, text: { raw } };

  if (!settings.smtpUrl) {
    const composed = await createTransport({ streamTransport: true, buffer: true }).sendMail(message);
    await mkdir(mailFolder(settings), { recursive: true, mode: 0o700 });
    await writeFile(path.join(mailFolder(settings), randomUUIDv7() + fileEnding(to)), composed.message, {
      mode: 0o600,
    });
    return;
  }

  const url = new URL(settings.smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  try {
    await createTransport(url.href).sendMail(message);
  } catch (error) {
    const { code, command, responseCode, message } = error as Error &
      Record<string, string | number | undefined>;
    // Saying that a mailbox does not exist would tell a stranger which ones do.
    if (command === 'RCPT TO' && responseCode === 550) return;
    // The error goes to the log, where the address must not.
    throw new Error(`The mail server failed (${code}): ${message.replaceAll(to, 'the recipient')}`);
  }
}

export async function eraseMailTo(settings: Settings, address: string): Promise<void> {
  const folder = mailFolder(settings);
  for await (const file of glob(`*${fileEnding(address)}`, { cwd: folder })) {
    await rm(path.join(folder, file), { force: true });
  }
}
