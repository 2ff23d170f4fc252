import { randomUUIDv7 } from 'node:crypto';
import { LINK_MINUTES, LINK_PATH, type LinkRequest, type SignedInByLink } from '@gig/core/accounts/schemas';
import { accountsServerMessages } from '@gig/core/accounts/serverMessages';
import { MINUTE_MS } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import { plusMs } from '@gig/core/zone';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../../platform/db/schema.ts';
import { hashToken, newToken } from '../../platform/http/tokens.ts';
import { linkBase, MailFailure, sendMail } from '../../platform/mail.ts';
import type { Services } from '../../platform/services.ts';
import { requireOpenSignUp } from './admission.ts';
import { findUserByEmail, readUser } from './service.ts';
import { endOtherSessions, startSession } from './sessions.ts';
import { countAttempt, giveBackAttempt } from './throttle.ts';

const MAX_FIRST_NAME_LENGTH = 80;

/** A link that signs in whoever holds it as `email`, which must already be in its checked form. */
export async function makeSignInLink(
  { settings, store, now }: Pick<Services, 'settings' | 'store' | 'now'>,
  { email, fromApp, forgotPassword }: Pick<LinkRequest, 'email'> & Partial<LinkRequest>,
): Promise<string> {
  const token = newToken();
  const expiresAt = plusMs(now(), LINK_MINUTES * MINUTE_MS);
  await store.write({ name: email }, ({ db }) =>
    db
      .insertInto('signInLinks')
      .values({ tokenHash: hashToken(token), email, expiresAt })
      .execute(),
  );
  const link = new URL(`${linkBase(settings)}/${LINK_PATH}#token=${token}`);
  if (fromApp) link.searchParams.set('from', 'app');
  if (forgotPassword) link.searchParams.set('then', 'password');
  return link.href;
}

async function mailSignInLink(services: Services, request: LinkRequest): Promise<void> {
  const link = await makeSignInLink(services, request);
  const invitation = request.forgotPassword
    ? 'Sign in and choose a new password'
    : 'Sign in to Gig Workforce';
  const terms = `The link works once, for ${LINK_MINUTES} minutes. If you did not ask for it, ignore this message.`;
  await sendMail(services.settings, {
    to: request.email,
    subject: 'Your sign-in link for Gig Workforce',
    // Left unencoded, so that the link can be copied straight out of a mail file.
    text: {
      raw: ['Content-Type: text/plain; charset=us-ascii', '', `${invitation}:`, '', link, '', terms].join(
        '\r\n',
      ),
    },
    html: `<p><a href="${link.replaceAll('&', '&amp;')}">${invitation}</a></p><p>${terms}</p>`,
  });
}

/** Every address is mailed alike, with an account or without, so a failure says nothing of who has one. */
export async function requestSignInLink(
  services: Services,
  { ip, log }: Pick<FastifyRequest, 'ip' | 'log'>,
  request: LinkRequest,
): Promise<void> {
  await countAttempt(services, { mailsToAccount: request.email, mailsFromAddress: ip });
  try {
    await mailSignInLink(services, request);
  } catch (error) {
    // Saying that a mailbox does not exist would tell a stranger which ones do.
    if (error instanceof MailFailure && error.isUnknownMailbox) return log.warn(error.message);
    // The network address stays counted, which bounds the work that a stranger can give the mail server.
    await giveBackAttempt(services, { mailsToAccount: request.email });
    if (!(error instanceof MailFailure)) throw error;
    log.error(error.message);
    throw new Refusal('mail_failed', accountsServerMessages.linkNotSent);
  }
}

export async function signInByLink(
  { store, settings, now, clock }: Services,
  token: string,
): Promise<SignedInByLink> {
  const findLink = (db: Db): Promise<{ email: string }> =>
    db
      .selectFrom('signInLinks')
      .select('email')
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', now())
      .executeTakeFirstOrThrow(() => new Refusal('unauthenticated', accountsServerMessages.linkSpent));

  const { email } = await findLink(store.db);
  return store.write({ name: email }, async (transaction) => {
    const { db } = transaction;
    const at = now();
    await findLink(db);
    await db.deleteFrom('signInLinks').where('tokenHash', '=', hashToken(token)).execute();

    const found = await findUserByEmail(db, email);
    const id = found?.id ?? randomUUIDv7();
    const proof = { passwordHash: null, emailProvenAt: at };
    const passwordEnded = !!found && !found.emailProvenAt;
    if (!found) {
      await requireOpenSignUp(db, settings);
      // The app asks for a real name next.
      const displayName = email.slice(0, Math.min(email.indexOf('@'), MAX_FIRST_NAME_LENGTH));
      await db
        .insertInto('users')
        .values({ ...proof, id, email, displayName, createdAt: at })
        .execute();
    } else if (passwordEnded) {
      // Anybody can sign up with an address that is not theirs, and must not keep a way in.
      await db.updateTable('users').set(proof).where('id', '=', id).execute();
      await endOtherSessions(transaction, id);
    }
    return {
      token: await startSession(db, id, clock.latest(), at),
      user: await readUser(db, id),
      isNew: !found,
      passwordEnded,
    };
  });
}
