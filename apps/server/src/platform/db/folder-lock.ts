import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { OperatorError } from '../operator-error.ts';

const SQLITE_BUSY = 5;

export class FolderInUse extends OperatorError {}

/**
 * Takes the folder for this process, and returns the function that gives it back.
 *
 * SQLite is Node's only way to an operating-system file lock. Unlike a lock file, that is freed
 * the moment its process dies and cannot be taken from one that is merely slow.
 */
export function lockFolder(folder: string): () => void {
  const lock = new DatabaseSync(path.join(folder, 'lock'));
  try {
    lock.exec('pragma journal_mode = off; begin exclusive');
  } catch (error) {
    lock.close();
    const isHeld = error instanceof Error && 'errcode' in error && error.errcode === SQLITE_BUSY;
    throw isHeld ? new FolderInUse(`Another process is using the database in ${folder}.`) : error;
  }
  return () => lock.close();
}
