import { EventEmitter, once } from 'node:events';
import type { Knex } from 'knex';
import type { Job, Jobs, SendOptions, Services } from '../services';
import { createBoss, QUEUE_DEFAULTS, sqlThrough } from './boss';

const POLL_MS = 2_000;

/**
 * Runs jobs on pg-boss's `fetch`, not its `work`. That one records a job's end without awaiting it,
 * so a database outage at that moment is an unhandled rejection, which ends the process.
 */
export class JobRunner implements Jobs {
  private readonly boss;
  private readonly bell = new EventEmitter().setMaxListeners(0);
  private workers: Promise<void>[] = [];
  private stopping = false;

  constructor(
    db: Knex,
    private readonly all: Job[],
    private readonly services: () => Services,
  ) {
    this.boss = createBoss(db).on('error', (error) => services().report(error, 'job maintenance'));
  }

  async install(): Promise<void> {
    await this.boss.start();
    for (const { queue } of this.all) {
      await this.boss.createQueue(queue.name, { ...QUEUE_DEFAULTS, ...queue });
      await this.boss.updateQueue(queue.name, { ...QUEUE_DEFAULTS, ...queue });
    }
  }

  async send<Data extends object>({ queue }: Job<Data>, data: Data, { trx, ...options }: SendOptions = {}) {
    await this.boss.send(queue.name, data, { ...options, ...(trx && { db: sqlThrough(trx) }) });
    const ring = () => this.bell.emit(`sent ${queue.name}`);
    if (trx) trx.executionPromise.then(ring, () => undefined);
    else ring();
  }

  async drain(): Promise<void> {
    for (let ran = true; ran;) {
      ran = false;
      for (const job of this.all) ran = (await this.runNext(job)) || ran;
    }
  }

  /** Runs each queue's jobs in the background, one at a time, until `stop`. */
  work(): void {
    this.workers = this.all.map((job) => this.workOn(job));
  }

  /** Lets the running jobs finish. */
  async stop(): Promise<void> {
    this.stopping = true;
    for (const { queue } of this.all) this.bell.emit(`sent ${queue.name}`);
    await Promise.all(this.workers);
    await this.boss.stop({ graceful: false });
  }

  private async workOn(job: Job): Promise<void> {
    const { name } = job.queue;
    let nextDue = 0;
    while (!this.stopping) {
      const idle = once(this.bell, `sent ${name}`, { signal: AbortSignal.timeout(POLL_MS) }).catch(
        () => undefined,
      );
      try {
        if (job.everyMinutes && Date.now() >= nextDue) {
          await this.boss.sendThrottled(name, {}, {}, job.everyMinutes * 60);
          nextDue = Date.now() + job.everyMinutes * 60_000;
        }
        if (await this.runNext(job)) continue;
      } catch (error) {
        this.services().report(error, `job ${name}`);
      }
      await idle;
    }
  }

  private async runNext(job: Job): Promise<boolean> {
    const { name } = job.queue;
    const [due] = await this.boss.fetch<object>(name);
    if (!due) return false;
    try {
      await job.run(due.data, this.services());
    } catch (error) {
      await this.boss.fail(name, due.id);
      throw error;
    }
    await this.boss.complete(name, due.id);
    return true;
  }
}
