import { argon2, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import { limitFunction } from 'p-limit';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** A code to read out or type. */
export const newDigits = (count: number): string =>
  String(randomInt(10 ** count)).padStart(count, '0');

/** For values too random to guess. Anything a person could type needs `hashPassword`. */
export const digest = (value: string | Buffer): string => hash('sha256', value, 'base64url');

// OWASP's minimum for Argon2id. Each hash records its cost, so this can be raised later.
const COST = { memory: 19_456, passes: 2, parallelism: 1 };

// A storm of sign-ins must leave cores, and threads for file work, to everyone else.
const hashInTurn = limitFunction(promisify(argon2), {
  concurrency: availableParallelism() < 4 ? 1 : 2,
});

const derive = (password: string, nonce: Buffer, cost: typeof COST): Promise<Buffer> =>
  hashInTurn('argon2id', {
    // A password typed in full-width letters on one keyboard must work on another.
    message: password.normalize('NFKC'),
    nonce,
    tagLength: 32,
    ...cost,
  });

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16);
  const tag = await derive(password, salt, COST);
  const { memory, passes, parallelism } = COST;
  return ['argon2id', memory, passes, parallelism, salt.toString('hex'), tag.toString('hex')].join(
    '$',
  );
}

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function verifyPassword(password: string, stored?: string | null): Promise<boolean> {
  if (!stored) {
    await hashPassword(password);
    return false;
  }
  const [, memory, passes, parallelism, salt = '', tag = ''] = stored.split('$');
  const cost = { memory: Number(memory), passes: Number(passes), parallelism: Number(parallelism) };
  const candidate = await derive(password, Buffer.from(salt, 'hex'), cost);
  return timingSafeEqual(candidate, Buffer.from(tag, 'hex'));
}
