import fs from 'node:fs/promises';
import path from 'node:path';
import { type FileStore, MissingFile } from '../platform/providers.ts';

/** An id is written once, and nothing refers to it until `put` has resolved. */
export const diskFiles = (folder: string): FileStore => ({
  async put(id, bytes) {
    await fs.mkdir(folder, { recursive: true, mode: 0o700 });
    await fs.writeFile(path.join(folder, id), bytes, { mode: 0o600, flush: true });
  },
  get: (id) =>
    fs.readFile(path.join(folder, id)).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new MissingFile(error.message) : error;
    }),
  read: async (id, range) => (await fs.open(path.join(folder, id))).createReadStream(range),
  delete: (id) => fs.rm(path.join(folder, id), { force: true }),
});
