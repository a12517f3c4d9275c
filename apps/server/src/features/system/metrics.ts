import type { RequestListener } from 'node:http';
import { count, isNotNull } from 'drizzle-orm';
import type { Request, Response } from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../../platform/database/open.ts';
import type { Job } from '../../platform/jobs.ts';
import { deliveries } from '../messages/tables.ts';

export interface Metrics {
  registry: Registry;
  timeRequest: RequestListener;
  countingFailures<C>(job: Job<C>): Job<C>;
  /** Reads the figures that are kept in the database. They are absent until it has answered. */
  readQueues(): Promise<void>;
}

/** A pattern and never the path, which can hold a secret and would make a series for each id. */
function routeOf(request: Request, response: Response): string {
  if (response.locals.route) return `/api${response.locals.route}`;
  return request.route?.path ?? 'other';
}

export function createMetrics({ db, pool }: Database): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    name: 'lectern_http_request_duration_seconds',
    help: 'Time from a request to the end of its reply',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5, 30],
    registers,
  });
  const jobFailures = new Counter({
    name: 'lectern_job_failures_total',
    help: 'Runs of a background job that ended in an error',
    labelNames: ['name'],
    registers,
  });
  const queued = new Gauge({
    name: 'lectern_deliveries_queued',
    help: 'E-mails and SMS waiting to be sent or tried again, across all processes',
    labelNames: ['channel'],
    registers,
  });
  new Gauge({
    name: 'lectern_database_pool',
    help: 'Connections that are busy or idle, and requests waiting for one',
    labelNames: ['state'],
    registers,
    collect() {
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });

  return {
    registry,

    timeRequest(request, response) {
      const started = performance.now();
      response.once('close', () => {
        const route = routeOf(request as Request, response as Response);
        const status = response.headersSent ? response.statusCode : 'aborted';
        const seconds = (performance.now() - started) / 1000;
        requests.observe({ method: request.method, route, status }, seconds);
      });
    },

    countingFailures(job) {
      const labels = { name: job.name };
      // A series that starts at its first failure would show no increase.
      jobFailures.inc(labels, 0);
      return {
        ...job,
        run: (context) =>
          job.run(context).catch((error: unknown) => {
            jobFailures.inc(labels);
            throw error;
          }),
      };
    },

    async readQueues() {
      queued.reset();
      const rows = await db
        .select({ channel: deliveries.channel, waiting: count() })
        .from(deliveries)
        .where(isNotNull(deliveries.dueAt))
        .groupBy(deliveries.channel);
      for (const channel of ['email', 'sms']) {
        queued.set({ channel }, rows.find((row) => row.channel === channel)?.waiting ?? 0);
      }
    },
  };
}
