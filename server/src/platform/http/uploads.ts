import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { invalidField, Refusal } from '@gig/core/errors';
import type { FileBody } from '@gig/core/route';
import { commonServerMessages } from '@gig/core/serverMessages';
import type { FastifyInstance } from 'fastify';
import { Lanes } from '../db/lanes.ts';
import type { Uploading } from './context.ts';
import { RateLimited } from './errors.ts';

export const MAX_UPLOADS_UNDER_WAY = 50;
/** Of one media type. More than one, so that an organisation's slow file stops nobody else's. */
const FILES_IN_MEMORY = 2;
const RETRY_MS = 5_000;

/** In this scope a body of any type stays on the wire until its handler asks for it. */
export function leaveBodiesUnread(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
}

export function requireSize(bytes: number, { maxBytes }: FileBody): void {
  if (bytes > maxBytes)
    throw new Refusal('too_large', commonServerMessages.fileTooLarge({ count: Math.floor(maxBytes / 1e6) }));
}

export async function withTidying<Result>(
  work: (afterwards: Uploading['afterwards']) => Promise<Result>,
): Promise<Result> {
  const steps: (() => Promise<void>)[] = [];
  try {
    return await work((step) => void steps.push(step));
  } catch (error) {
    if (!(error instanceof Refusal)) steps.length = 0;
    throw error;
  } finally {
    for (const step of steps) await step();
  }
}

/** It has no name, so nothing of it outlasts the request, or a crash. */
async function openScratchFile(): Promise<FileHandle> {
  const name = path.join(tmpdir(), `gig-upload-${randomUUID()}`);
  const file = await open(name, 'wx+', 0o600);
  await unlink(name);
  return file;
}

async function spool(request: IncomingMessage, file: FileHandle, body: FileBody): Promise<number> {
  let size = 0;
  try {
    for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      requireSize((size += chunk.length), body);
      await file.writeFile(chunk);
    }
    return size;
  } catch (error) {
    if (request.readableAborted) throw invalidField('body', commonServerMessages.clientGone);
    // Many clients read no answer until they have sent everything.
    request.resume();
    throw error;
  }
}

/** Files wait on disk while they arrive and until their turn, so neither slow senders nor many of them hold memory. */
export class Uploads {
  private readonly underWay = new Map<string, number>();
  private readonly ofOrganisation = new Lanes(1);
  private readonly inMemory = new Lanes(FILES_IN_MEMORY);

  async receive<Result>(
    orgId: string,
    request: IncomingMessage,
    body: FileBody,
    use: (bytes: Uint8Array) => Promise<Result>,
  ): Promise<Result> {
    if ((this.underWay.get(orgId) ?? 0) >= MAX_UPLOADS_UNDER_WAY)
      throw new RateLimited(commonServerMessages.tooManyUnderWay, RETRY_MS);
    this.count(orgId, 1);
    try {
      await using file = await openScratchFile();
      const size = await spool(request, file, body);
      return await this.ofOrganisation.run(`${orgId} ${body.type}`, () =>
        this.inMemory.run(body.type, async () => {
          const bytes = new Uint8Array(size);
          await file.read(bytes, 0, size, 0);
          // Freed at once, as the collector would let many pile up first.
          return use(bytes).finally(() => bytes.buffer.detached || bytes.buffer.transfer(0));
        }),
      );
    } finally {
      this.count(orgId, -1);
    }
  }

  private count(orgId: string, change: number): void {
    const sum = (this.underWay.get(orgId) ?? 0) + change;
    if (sum > 0) this.underWay.set(orgId, sum);
    else this.underWay.delete(orgId);
  }
}
