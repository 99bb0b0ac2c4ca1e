import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import { json } from 'node:stream/consumers';
import type { System } from '../system.ts';
import { type Outcome, outcomeSchema, perform } from './operations.ts';

// Only one process may open the embedded database, so commands go through the server that has it.

/** Relative to the data folder, our working directory: a socket's path has only 104 bytes. */
const SOCKET = 'control.sock';

/** Call it only while holding the folder's lock, which proves that a socket found there is stale. */
export async function listenForOperations(system: System): Promise<net.Server> {
  async function answer(connection: net.Socket): Promise<void> {
    const request = await json(connection.iterator({ destroyOnReturn: false }));
    connection.end(JSON.stringify(await perform(system, request)));
  }
  const server = net.createServer({ allowHalfOpen: true }, (connection) => {
    connection.on('error', (error) => system.services.log.warn({ err: error }, 'command failed'));
    answer(connection).catch((error: Error) => connection.destroy(error));
  });

  await fs.rm(SOCKET, { force: true });
  await once(server.listen(SOCKET), 'listening');
  await fs.chmod(SOCKET, 0o600);
  return server;
}

/** Gives nothing when no server is listening. */
export async function askServer(request: unknown): Promise<Outcome | undefined> {
  const connection = net.connect(SOCKET);
  const isListening = await once(connection, 'connect').then(
    () => true,
    () => false,
  );
  if (!isListening) return undefined;
  return json(connection.end(JSON.stringify(request))).then(
    (outcome) => outcomeSchema.parse(outcome),
    () => ({ ok: false, output: 'The server did not finish the command. Its log may say why.' }),
  );
}
