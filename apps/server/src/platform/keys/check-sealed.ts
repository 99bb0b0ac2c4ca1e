import type { Services } from '../context.ts';
import { bytesIfStored, isRecorded, recordedFiles } from '../files.ts';
import { EXAMPLES, type Finding } from '../invariants.ts';
import type { Vault } from '../vault.ts';
import { sealedColumns, sealedValues } from './sealed-columns.ts';

function opens(vault: Vault, sealed: Uint8Array, ownerId: string): boolean {
  try {
    vault.open(sealed, ownerId);
    return true;
  } catch {
    return false;
  }
}

const unreadableValues = ({ db, vault }: Services) =>
  db.transaction().execute(async (transaction) => {
    const ids = [];
    for (const column of await sealedColumns(transaction)) {
      for await (const rows of sealedValues(transaction, column)) {
        ids.push(...rows.filter(({ id, sealed }) => !opens(vault, sealed, id)).map(({ id }) => id));
      }
    }
    return ids;
  });

async function unreadableFiles(services: Services): Promise<string[]> {
  const { db, vault } = services;
  const names = [];
  for (const { name, sealed } of await recordedFiles(db).execute()) {
    const bytes = await bytesIfStored(services, name);
    if (bytes && (!sealed || opens(vault, bytes, name))) continue;
    // One that was discarded meanwhile is rightly gone.
    if (await isRecorded(db, name)) names.push(name);
  }
  return names;
}

export const checkSealed = async (services: Services): Promise<Finding[]> => [
  {
    statement: 'Every encrypted value opens with the key',
    brokenBy: (await unreadableValues(services)).slice(0, EXAMPLES),
  },
  {
    statement: 'Every file is in the store, and opens if it is encrypted',
    brokenBy: (await unreadableFiles(services)).slice(0, EXAMPLES),
  },
];
