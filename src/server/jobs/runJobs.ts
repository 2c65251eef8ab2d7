import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Services } from '#server/services.ts';

/** Background work. It must be safe to repeat: every instance runs it, though never two at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(services: Services): Promise<void>;
}

export interface JobRunner {
  /** Runs every job once, without waiting for its time. */
  runAll(): Promise<void>;
  /** Waits for the job that is running. */
  stop(): Promise<void>;
}

async function runUnlessRunningElsewhere(job: Job, services: Services): Promise<void> {
  await services.db.connection().execute(async (connection) => {
    const lock = sql`hashtext(${job.name})`;
    const { rows } = await sql`SELECT WHERE pg_try_advisory_lock(${lock})`.execute(connection);
    if (rows.length === 0) return;
    try {
      await job.run(services);
    } finally {
      await sql`SELECT pg_advisory_unlock(${lock})`.execute(connection);
    }
  });
}

export function runJobs(jobs: readonly Job[], services: Services): JobRunner {
  // One at a time, because each holds a connection for its lock and needs another for its work.
  let lastRun = Promise.resolve();
  const stopping = new AbortController();

  function enqueue(job: Job): Promise<void> {
    lastRun = lastRun
      .then(() => runUnlessRunningElsewhere(job, services))
      .catch((error: unknown) => services.log.error({ err: error, job: job.name }, 'job failed'));
    return lastRun;
  }

  async function repeat(job: Job): Promise<void> {
    const isDue = () => sleep(job.everyMs, true, { signal: stopping.signal }).catch(() => false);
    while (await isDue()) await enqueue(job);
  }
  const loops = jobs.map(repeat);

  return {
    async runAll() {
      await Promise.all(jobs.map(enqueue));
    },
    async stop() {
      stopping.abort();
      await Promise.all([...loops, lastRun]);
    },
  };
}
