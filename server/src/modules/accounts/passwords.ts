import { argon2, randomBytes, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { Lanes } from '../../platform/db/lanes.ts';

/**
 * One of OWASP's recommended costs for Argon2id. Each hash records its own, so this can rise later. It is past 32 MB
 * since glibc gives such a block back at once, and would keep a smaller one for each thread that had used it.
 */
const COST = { memory: 47_104, passes: 1 };

/** Each takes a core and that memory for up to 90 ms. Two leave room for punches, and let 200 people in within 10 seconds. */
const hashing = new Lanes(2);

function derive(password: string, salt: Buffer, cost: typeof COST): Promise<Buffer> {
  // Keyboards differ in how they compose accents.
  const message = password.normalize('NFKC');
  return hashing.run('', () =>
    promisify(argon2)('argon2id', { message, nonce: salt, parallelism: 1, tagLength: 32, ...cost }),
  );
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16);
  const tag = await derive(password, salt, COST);
  return ['argon2id', COST.memory, COST.passes, salt.toString('base64'), tag.toString('base64')].join('$');
}

/** Takes as long with no stored hash, so that timing does not tell which addresses have an account. */
export async function passwordMatches(password: string, stored: string | null | undefined): Promise<boolean> {
  if (!stored) {
    await hashPassword(password);
    return false;
  }
  const [, memory, passes, salt = '', tag = ''] = stored.split('$');
  const cost = { memory: Number(memory), passes: Number(passes) };
  return timingSafeEqual(
    await derive(password, Buffer.from(salt, 'base64'), cost),
    Buffer.from(tag, 'base64'),
  );
}
