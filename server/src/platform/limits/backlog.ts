import { commonServerMessages } from '@gig/core/serverMessages';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { RateLimited } from '../http/errors.ts';

const MAX_BYTES = 32 * 2 ** 20;
const BYTES_PER_REQUEST = 8 * 2 ** 10;
/** A body is held as text and as what was parsed from it. */
const COPIES_OF_A_BODY = 4;
const RETRY_MS = 5_000;
/** A client that takes nothing of its answer for this long is cut off. */
const UNREAD_MS = 60_000;

/** A file is not counted: it leaves `body` empty, and `Uploads` bounds it. */
export function bodyBytesOf({ headers, body }: FastifyRequest): number {
  return body === undefined ? 0 : Number(headers['content-length'] ?? JSON.stringify(body).length);
}

/** The memory that each organisation's unanswered requests, and its answers on their way, hold in this server. */
export class Backlog {
  private readonly bytes = new Map<string, number>();

  requireRoom(orgId: string): void {
    if ((this.bytes.get(orgId) ?? 0) < MAX_BYTES) return;
    throw new RateLimited(commonServerMessages.tooManyUnderWay, RETRY_MS);
  }

  /** Counts a request until `respond` has ended, also if its client hangs up first. */
  async admit<Result>(
    orgId: string,
    request: FastifyRequest,
    respond: () => Promise<Result>,
  ): Promise<Result> {
    this.requireRoom(orgId);
    const bytes = BYTES_PER_REQUEST + COPIES_OF_A_BODY * bodyBytesOf(request);
    this.add(orgId, bytes);
    try {
      return await respond();
    } finally {
      this.add(orgId, -bytes);
    }
  }

  holdUntilSent(orgId: string, { raw }: FastifyReply, bytes: number): void {
    if (raw.destroyed || bytes < BYTES_PER_REQUEST) return;
    raw.setTimeout(UNREAD_MS, () => raw.destroy());
    this.add(orgId, bytes);
    raw.once('close', () => this.add(orgId, -bytes));
  }

  private add(orgId: string, bytes: number): void {
    const sum = (this.bytes.get(orgId) ?? 0) + bytes;
    if (sum > 0) this.bytes.set(orgId, sum);
    else this.bytes.delete(orgId);
  }
}
