import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { capture } from '../process/run.ts';
import { workspaceScript } from '../process/workspace-script.ts';
import { withProgress } from '../progress.ts';
import { buildFingerprint } from './build-fingerprint.ts';

/** Builds the two web apps that the server hands out, each only if its inputs have changed. */
export async function buildWebApps(): Promise<void> {
  await buildIfStale('apps/office', 'Build the back office');
  await buildIfStale('apps/mobile', 'Build the phone app for the web');
}

export async function buildIfStale(workspace: string, title: string): Promise<void> {
  // Inside dist/, so that whatever deletes or rebuilds that folder takes the stamp with it.
  const stamp = join(workspace, 'dist', '.fingerprint');
  const fingerprint = buildFingerprint(process.cwd(), workspace, process.env);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  rmSync(stamp, { force: true });
  await withProgress(title, async () => {
    await capture(workspaceScript(workspace, 'build'));
    compress(join(workspace, 'dist'));
  });
  writeFileSync(stamp, fingerprint);
}

/** The server sends these twins to browsers that take them. Over plain HTTP that is gzip alone. */
function compress(folder: string): void {
  for (const file of globSync(join(folder, '**/*.{js,css}'))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
    writeFileSync(`${file}.gz`, gzipSync(bytes));
  }
}
