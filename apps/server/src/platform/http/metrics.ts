import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Services } from '../context.ts';
import { withinSeconds } from '../time-limit.ts';

const BUCKETS_IN_SECONDS = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

/** Times the API's requests, and gives a server of their own for the figures, to keep private. */
export function createMetricsServer(api: FastifyInstance, { db, jobs }: Services): FastifyInstance {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const durations = new Histogram({
    name: 'single_shift_http_request_duration_seconds',
    help: 'Time to answer a request.',
    labelNames: ['method', 'route', 'status'],
    buckets: BUCKETS_IN_SECONDS,
    registers,
  });
  api.addHook('onResponse', ({ method, routeOptions }, reply, next) => {
    // Patterns are few and say nothing of anyone. Addresses are neither.
    const route = routeOptions.url ?? 'unknown';
    durations.observe({ method, route, status: reply.statusCode }, reply.elapsedTime / 1000);
    next();
  });

  const gauge = (name: string, help: string, count: () => Promise<number>) =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        // The other figures matter most just when the database is away.
        this.set(await withinSeconds(2, count()).catch(() => Number.NaN));
      },
    });
  const failedJobs = db.selectFrom('failedJobs').select(db.fn.countAll<number>().as('count'));
  gauge('single_shift_due_jobs', 'Jobs that wait for their turn.', () => jobs.countDue());
  gauge(
    'single_shift_failed_jobs',
    'Jobs that keep failing or have been given up.',
    async () => (await failedJobs.executeTakeFirstOrThrow()).count,
  );

  return fastify().get('/metrics', (_request, reply) => {
    reply.type(register.contentType);
    return register.metrics();
  });
}
