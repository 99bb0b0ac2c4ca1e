import fs from 'node:fs/promises';
import path from 'node:path';
import { writeDurably } from '../durable-file.ts';
import { newToken } from '../secrets.ts';
import { fingerprintOfKey } from '../vault.ts';

// A database and a file cannot change in one step. So a new key is first set beside data.key,
// then the database commits to it, and only then does it replace the old one. Whichever process
// finds that last step undone takes it.

export const keyFileIn = (dataDir: string) => path.join(dataDir, 'data.key');

const beside = (file: string, fingerprint: string) => `${file}.${fingerprint.slice(0, 12)}`;

const ignoring = (code: string) => (error: NodeJS.ErrnoException) => {
  if (error.code !== code) throw error;
  return undefined;
};

export const readKey = async (file: string): Promise<string | undefined> =>
  (await fs.readFile(file, 'utf8').catch(ignoring('ENOENT')))?.trim();

export const writeKey = (file: string, secret: string, putInPlace = fs.rename) =>
  writeDurably(file, `${secret}\n`, putInPlace);

/** A link never replaces a file, so two processes starting together end up with one key. */
export const generateKeyFile = (file: string) =>
  writeKey(file, newToken(), fs.link).catch(ignoring('EEXIST'));

export const setKeyBeside = (file: string, secret: string) =>
  writeKey(beside(file, fingerprintOfKey(secret)), secret);

export const takeKeyFromBeside = (file: string, fingerprint: string) =>
  fs.rename(beside(file, fingerprint), file).catch(ignoring('ENOENT'));

/** A key that is about to be replaced may be the only one to some other data. */
export async function keepOtherKey(file: string, successor: string): Promise<void> {
  const other = await readKey(file);
  if (other && other !== successor) await setKeyBeside(file, other);
}
