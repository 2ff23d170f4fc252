import type { Member } from '@gig/core/people/schemas';
import type { Instant } from '@gig/core/zone';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/schema.ts';
import type { Services } from '../services.ts';
import type { Session, Caller } from './context.ts';
import { readParams } from './input.ts';
import { hashBearerToken } from './tokens.ts';

const REMEMBERED_SIGN_INS = 20_000;

/** How a sign-in's token leads to a person. The modules that store accounts and members supply it. */
export interface Identity {
  findSession(db: Db, tokenHash: string, now: Instant): Promise<Session>;
  /** Refuses anybody but an active member. */
  identifyCaller(db: Db, tokenHash: string, orgId: string, now: Instant): Promise<Caller>;
  /** Finds a member who has left, too. */
  findAuthor(db: Db, tokenHash: string, orgId: string): Promise<Pick<Member, 'id' | 'orgId'> | undefined>;
}

/** Who a request under `/orgs/:org` says that it comes from. */
export interface Claim {
  tokenHash: string;
  orgId: string;
  params: Record<string, string>;
}

export function readClaim(request: FastifyRequest): Claim {
  const tokenHash = hashBearerToken(request);
  const params = readParams(request);
  return { tokenHash, orgId: params.org ?? '', params };
}

export class Callers {
  private readonly services: Services;
  private readonly identity: Identity;
  private readonly memberIds = new LRUCache<string, string>({ max: REMEMBERED_SIGN_INS });

  constructor(services: Services, identity: Identity) {
    this.services = services;
    this.identity = identity;
  }

  findSession(request: FastifyRequest): Promise<Session> {
    const { store, clock } = this.services;
    return this.identity.findSession(store.db, hashBearerToken(request), clock.earliest());
  }

  /** A phone that is told that its sign-in has ended forgets it, so a clock that has just jumped ends none. */
  identify(db: Db, { tokenHash, orgId }: Claim): Promise<Caller> {
    return this.identity
      .identifyCaller(db, tokenHash, orgId, this.services.clock.earliest())
      .catch((error: unknown) => {
        // Somebody who has been removed takes no more of the organisation's turns.
        this.memberIds.delete(tokenHash + orgId);
        throw error;
      });
  }

  /** Only to choose a lock, and to keep strangers out of an organisation's turns. A sign-in's member never changes. */
  async findMemberId(claim: Claim): Promise<string> {
    const key = claim.tokenHash + claim.orgId;
    let memberId = this.memberIds.get(key);
    if (!memberId) {
      memberId = (await this.identify(this.services.store.db, claim)).member.id;
      this.memberIds.set(key, memberId);
    }
    return memberId;
  }

  findAuthor({ tokenHash, orgId }: Claim): ReturnType<Identity['findAuthor']> {
    return this.identity.findAuthor(this.services.store.db, tokenHash, orgId);
  }
}
