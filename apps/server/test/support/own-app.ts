import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { startApp } from './app.ts';

/** A server and database for one test alone. */
export async function ownApp(options = {}) {
  const app = await startApp(options);
  onTestFinished(() => app.stop());
  return app;
}

export function temporaryFile(): string {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'single-shift-backup-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  return path.join(folder, 'バックアップ.tar.gz');
}
