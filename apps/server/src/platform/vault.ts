import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { type Config, OperatorError } from './config.ts';
import type { Db } from './db/tables.ts';
import { newToken } from './secrets.ts';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts what is stored. A value opens only under the `ownerId` that it was sealed for. */
export interface Vault {
  seal(plain: Uint8Array, ownerId: string): Buffer;
  open(sealed: Uint8Array, ownerId: string): Buffer;
  /** The same for the same secret, and of no use for guessing it without the key. */
  fingerprintOf(secret: string): string;
  /** Call it in each write that stores something sealed. The first ties the database to this key. */
  bind(transaction: Db): Promise<void>;
}

const wrongKey = () =>
  new OperatorError(
    'The stored data is encrypted with another key. Give that key as DATA_KEY, or put its data.key back in DATA_DIR.',
  );

const storedFingerprint = async (db: Db) =>
  (await db.selectFrom('dataKey').selectAll().executeTakeFirst())?.fingerprint;

function createVault(secret: string): Vault & { fingerprint: string } {
  const derive = (purpose: string) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  const key = derive('encryption');
  const fingerprint = derive('fingerprint').toString('hex');
  return {
    fingerprint,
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
      return Buffer.concat([
        decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]);
    },
    fingerprintOf: (value) => createHmac('sha256', derive('lookup')).update(value).digest('hex'),
    async bind(transaction) {
      await transaction
        .insertInto('dataKey')
        .values({ fingerprint })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      if ((await storedFingerprint(transaction)) !== fingerprint) throw wrongKey();
    },
  };
}

/** Linked into place whole, so that two processes starting together end up with one key. */
function createKeyFile(file: string): void {
  const draft = `${file}.${process.pid}`;
  fs.writeFileSync(draft, `${newToken()}\n`, { mode: 0o600, flush: true });
  try {
    fs.linkSync(draft, file);
  } catch (error) {
    if (!fs.existsSync(file)) throw error;
  } finally {
    fs.rmSync(draft);
  }
}

/** Uses DATA_KEY, or else a key kept in the data folder, made if nothing is encrypted yet. */
export async function openVault(db: Db, { dataKey, dataDir }: Config): Promise<Vault> {
  const expected = await storedFingerprint(db);
  const file = path.join(dataDir, 'data.key');
  if (!dataKey && !fs.existsSync(file)) {
    if (expected) throw wrongKey();
    createKeyFile(file);
  }
  const vault = createVault(dataKey ?? fs.readFileSync(file, 'utf8').trim());
  if (expected && expected !== vault.fingerprint) throw wrongKey();
  return vault;
}
