import { once } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import type { ImportProblem } from '@single-shift/rules';
import { type Limits, type Sheet, Unreadable } from './sheet.ts';

const HEAP_MEGABYTES = 256;
const TIME_LIMIT_MS = 30_000;

const ZIP = '504b0304';
/** The container of an .xls, and of an .xlsx with a password. */
const COMPOUND_FILE = 'd0cf11e0';

interface Order {
  bytes: Uint8Array;
  limits: Limits;
}

type Reading = { sheets: Sheet[] } | { problem: ImportProblem };

async function read({ bytes, limits }: Order): Promise<Reading> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE) return { problem: { code: 'old_or_locked_workbook' } };
  const { readSheets } = await (signature === ZIP ? import('./workbook.ts') : import('./csv.ts'));
  try {
    return { sheets: await readSheets(bytes, limits) };
  } catch (error) {
    return { problem: error instanceof Unreadable ? error.problem : { code: 'not_a_spreadsheet' } };
  }
}

/**
 * Reads a file in a thread with a heap of its own. Other requests go on meanwhile, and a tiny
 * workbook with one cell in its far corner, which reads as billions, cannot stop the server.
 */
export async function readInThread(order: Order): Promise<Reading> {
  const thread = new Worker(import.meta.filename, {
    workerData: order,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES, maxYoungGenerationSizeMb: 16 },
  });
  try {
    const [reading] = (await once(thread, 'message', {
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    })) as [Reading];
    return reading;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ERR_WORKER_OUT_OF_MEMORY' && code !== 'ABORT_ERR') throw error;
    return { problem: { code: 'too_many_cells' } };
  } finally {
    await thread.terminate();
  }
}

// oxlint-disable-next-line unicorn/require-post-message-target-origin -- a thread's port has no origin
if (import.meta.main) parentPort?.postMessage(await read(workerData as Order));
