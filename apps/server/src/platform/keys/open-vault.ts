import type { Config } from '../config.ts';
import type { Services } from '../context.ts';
import type { Db } from '../db/tables.ts';
import { OperatorError } from '../operator-error.ts';
import { createVault, fingerprintOfKey, readKeyRecord, type Vault, wrongKey } from '../vault.ts';
import { generateKeyFile, keyFileIn, readKey, takeKeyFromBeside } from './key-file.ts';

async function keyFromFile(dataDir: string, fingerprint: string | undefined): Promise<string> {
  const file = keyFileIn(dataDir);
  const found = await readKey(file);
  if (found && (!fingerprint || fingerprintOfKey(found) === fingerprint)) return found;

  await (fingerprint ? takeKeyFromBeside(file, fingerprint) : generateKeyFile(file));
  const secret = await readKey(file);
  if (secret) return secret;
  throw fingerprint
    ? wrongKey()
    : new OperatorError(`${file} is empty. Delete it to get a new key.`);
}

/** Uses DATA_KEY, or else a key kept in the data folder, made if nothing is encrypted yet. */
export async function openVault(db: Db, { dataKey, dataDir }: Config): Promise<Vault> {
  const record = await readKeyRecord(db);
  const vault = createVault(dataKey ?? (await keyFromFile(dataDir, record?.fingerprint)), record);
  if (record && !vault.fits(record)) throw wrongKey();
  return vault;
}

/** Takes up the key that a rotation or a restore has brought. A request under way keeps its own. */
export async function followKey(services: Services): Promise<void> {
  const record = await readKeyRecord(services.db);
  if (record && !services.vault.fits(record)) {
    services.vault = await openVault(services.db, services.config);
  }
}
