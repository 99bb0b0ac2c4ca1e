import { once } from 'node:events';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../platform/config.ts';
import { OperatorError } from '../platform/operator-error.ts';
import type { System } from '../system.ts';
import { listenForOperations } from './control-socket.ts';
import { openSystem } from './open-system.ts';

export interface Edition {
  /** Runs before the first request. */
  prepare?(system: System): Promise<void>;
  /** What to print under the addresses. */
  advice(system: System): Promise<string>;
}

type Address = Pick<Config, 'host' | 'port'>;

const listen = (http: FastifyInstance, { host, port }: Address, prefix = ''): Promise<string> =>
  http.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    throw new OperatorError(
      `Cannot listen on ${prefix}HOST ${host}, ${prefix}PORT ${port}: ${error.code}`,
    );
  });

const addresses = (origin: string): string => `Single Shift is running at ${origin}

  Worker app     ${origin}/app/
  Back office    ${origin}/office/
  API reference  ${origin}/docs
`;

/** Runs until it is told to stop, then finishes the requests and jobs under way. */
export async function serve(config: Config, edition: Edition): Promise<void> {
  const stop = new AbortController();
  // Not `once`: under npm, one Ctrl-C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());
  const stopped = once(stop.signal, 'abort');

  await using resources = new AsyncDisposableStack();
  const system = resources.adopt(await openSystem(config), (opened) => opened.close());
  await edition.prepare?.(system);
  await system.startBackground();
  if (!config.databaseUrl) resources.use(await listenForOperations(system));

  const http = resources.use(system.createHttpServer());
  if (config.metrics) {
    const { createMetricsServer } = await import('../platform/http/metrics.ts');
    const metrics = resources.use(createMetricsServer(http, system.services));
    console.log(`Metrics are at ${await listen(metrics, config.metrics, 'METRICS_')}/metrics`);
  }
  const origin = await listen(http, config);
  console.log(`${addresses(origin)}\n${await edition.advice(system)}`);
  await stopped;
}
