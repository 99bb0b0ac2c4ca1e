import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { Db, Tables } from './db/tables.ts';
import { newId } from './ids.ts';
import { OperatorError } from './operator-error.ts';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts what is stored. A value opens only under the `ownerId` that it was sealed for. */
export interface Vault {
  /** Names its key, and gives nothing of it away. */
  readonly fingerprint: string;
  /** False once a rotation or a restore has left it behind. */
  fits(record: KeyRecord): boolean;
  seal(plain: Uint8Array, ownerId: string): Buffer;
  open(sealed: Uint8Array, ownerId: string): Buffer;
  /** The same for the same secret, and of no use for guessing it without the key. */
  fingerprintOf(secret: string): string;
  /** Call it in each write that stores something sealed. The first ties the database to this key. */
  bind(transaction: Db): Promise<void>;
  /** The record under which `fingerprintOf` gives the same with another key as with this one. */
  handOverTo(next: Vault): KeyRecord;
}

/** What the database knows of its key. */
export type KeyRecord = Selectable<Tables['dataKey']>;

export const wrongKey = () =>
  new OperatorError(
    'The stored data is encrypted with another key. Give that key as DATA_KEY, or put its data.key back in DATA_DIR.',
  );

export const readKeyRecord = (db: Db): Promise<KeyRecord | undefined> =>
  db.selectFrom('dataKey').selectAll().executeTakeFirst();

const derive = (secret: string, purpose: string) =>
  Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));

export const fingerprintOfKey = (secret: string) => derive(secret, 'fingerprint').toString('hex');

export function createVault(secret: string, record?: KeyRecord): Vault {
  const key = derive(secret, 'encryption');
  const fingerprint = fingerprintOfKey(secret);
  // It outlives a rotation, since a fingerprint outlives its secret and cannot be made again.
  const lookupKey = () =>
    record?.sealedLookupKey
      ? vault.open(record.sealedLookupKey, record.id)
      : derive(secret, 'lookup');

  const vault: Vault = {
    fingerprint,
    fits: (stored) =>
      stored.fingerprint === fingerprint && (!stored.sealedLookupKey || stored.id === record?.id),
    seal(plain, ownerId) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(ownerId));
      return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    open(sealed, ownerId) {
      const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAAD(Buffer.from(ownerId)).setAuthTag(sealed.subarray(-TAG_BYTES));
      const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
      try {
        return Buffer.concat([plain, decipher.final()]);
      } catch {
        throw new OperatorError(`What is encrypted for ${ownerId} does not open with this key.`);
      }
    },
    fingerprintOf: (value) => createHmac('sha256', lookupKey()).update(value).digest('hex'),
    async bind(transaction) {
      await transaction
        .insertInto('dataKey')
        .values({ fingerprint })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      if ((await readKeyRecord(transaction))?.fingerprint !== fingerprint) throw wrongKey();
    },
    handOverTo(next) {
      const id = newId();
      return { id, fingerprint: next.fingerprint, sealedLookupKey: next.seal(lookupKey(), id) };
    },
  };
  return vault;
}
