import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { startServer } from '../../server/test/support/server-process.ts';

// Runs Jest against the real server with the demo's sample data.

await using data = await fs.mkdtempDisposable(path.join(os.tmpdir(), 'single-shift-phone-'));
const server = await startServer('demo', { DATA_DIR: data.path, LOG_LEVEL: 'error' });
const env = { ...process.env, EXPO_PUBLIC_SERVER_URL: server.origin };
const [code] = await once(spawn('jest', process.argv.slice(2), { env, stdio: 'inherit' }), 'exit');
await server.stop();
process.exitCode = code ?? 1;
