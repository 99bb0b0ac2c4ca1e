import fs from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { z } from 'zod';
import { OperatorError } from '../operator-error.ts';

// A backup is a gzipped tar, whose checksum covers every byte. Later versions must read this form:
//
//   single-shift.json   the manifest, always first
//   files/NAME          as it is in the store
//   rows/TABLE/N.json   a batch of rows, each a list of its values as PostgreSQL prints them
//   jobs/N.json         a batch of the jobs still to run

export const MANIFEST = 'single-shift.json';

const manifestSchema = z.object({
  madeAt: z.iso.datetime(),
  /** The rows fit the tables that these make. */
  migrations: z.array(z.string()),
  /** Null if nothing is encrypted. */
  keyFingerprint: z.string().nullable(),
  columns: z.record(z.string(), z.array(z.string())),
  sequences: z.record(z.string(), z.string()),
});
export type Manifest = z.output<typeof manifestSchema>;

export interface Entry {
  name: string;
  bytes: Buffer;
}

/** A pipeline's error also reaches whoever iterates its last stream. */
const leaveToReader = () => undefined;

/** Takes the next entry only when the one before has been read. */
export async function* archiveOf(entries: AsyncIterable<Entry>): AsyncGenerator<Buffer> {
  const pack = tar.pack();
  async function fill(): Promise<void> {
    for await (const { name, bytes } of entries) {
      await new Promise<void>((resolve, reject) => {
        pack
          .entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve()))
          .on('error', reject);
      });
    }
    pack.finalize();
  }
  const filled = fill().catch((error: Error) => pack.destroy(error));
  try {
    // The embedded database waits meanwhile, so speed counts for more than size.
    yield* pipeline(pack, createGzip({ level: 1 }), leaveToReader);
  } finally {
    await filled;
  }
}

function whyUnreadable(file: string, error: unknown, isBackup: boolean): OperatorError {
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (syscall) return new OperatorError(`Cannot read ${file}: ${code}`);
  if (code === 'Z_BUF_ERROR') return new OperatorError(`${file} is cut short. Copy it again.`);
  return new OperatorError(
    isBackup
      ? `${file} is damaged. Use another copy.`
      : `${file} is not a Single Shift backup, or is damaged.`,
  );
}

export async function* entriesOf(file: string): AsyncGenerator<Entry> {
  const entries = pipeline(fs.createReadStream(file), createGunzip(), tar.extract(), leaveToReader);
  let isBackup = false;
  try {
    for await (const entry of entries) {
      const { name } = entry.header;
      isBackup ||= name === MANIFEST;
      if (!isBackup) break;
      yield { name, bytes: await buffer(entry) };
    }
    if (!isBackup) throw new Error('It does not start with a manifest');
  } catch (error) {
    throw whyUnreadable(file, error, isBackup);
  }
}

/** Reads to the end, so that damage shows before anything is restored. */
export async function verifiedManifest(file: string): Promise<Manifest> {
  let text = '';
  for await (const { name, bytes } of entriesOf(file)) {
    if (name === MANIFEST) text = bytes.toString();
  }
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch (error) {
    throw whyUnreadable(file, error, false);
  }
}
