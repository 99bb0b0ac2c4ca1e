import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

/** A new name survives a power cut only once its folder has been synced. */
async function syncFolderOf(file: string): Promise<void> {
  await using folder = await fs.open(path.dirname(file));
  await folder.sync();
}

/** Only its owner may read the file, and it appears whole or not at all, by `putInPlace`. */
export async function writeDurably(
  file: string,
  content: string | AsyncIterable<Uint8Array>,
  putInPlace: (draft: string, file: string) => Promise<void> = fs.rename,
): Promise<void> {
  const draft = `${file}.${randomUUID()}.part`;
  try {
    await fs.writeFile(draft, content, { mode: 0o600, flush: true });
    await putInPlace(draft, file);
    await syncFolderOf(file);
  } finally {
    await fs.rm(draft, { force: true });
  }
}
