import { hash, randomBytes } from 'node:crypto';
import { Refusal } from '@gig/core/errors';
import { commonMessages } from '@gig/core/messages';
import type { FastifyRequest } from 'fastify';

export function signInNeeded(): Refusal {
  return new Refusal('unauthenticated', commonMessages.signInNeeded);
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Only hashes are stored, so a copy of the database signs nobody in. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function hashBearerToken(request: FastifyRequest): string {
  const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw signInNeeded();
  return hashToken(token);
}
