import { pino, destination, type DestinationStream } from 'pino';
import { readConfig, type Config, type ConfigOptions } from './config';
import { connect, type Database } from './database/connect';
import { migrate } from './database/migrate';
import { features } from './features';
import { JobRunner } from './jobs/runner';
import { createReporter } from './monitoring/reporter';
import type { Services } from './services';

export interface Outputs {
  logTo?: DestinationStream;
  print?: (line: string) => void;
}

export interface OpenServices {
  services: Services;
  startWorkers: () => void;
  share: Database['share'];
  close: () => Promise<void>;
}

/** A write for each request would cost a tenth of its time. Pino flushes the rest at exit. */
const bufferedStderr = () =>
  destination({ dest: process.stderr.fd, sync: false, minLength: 4096, periodicFlush: 200 });

/** Connects to the database and brings it up to date. */
export async function openServices(config: Config, outputs: Outputs = {}): Promise<OpenServices> {
  const { logTo = bufferedStderr(), print = console.log } = outputs;
  const log = pino({ level: config.logLevel }, logTo);
  const { report, flush } = await createReporter(config, log);
  const { db, exclusively, share, close: disconnect } = await connect(config.database, log);
  const jobs: JobRunner = new JobRunner(
    db,
    features.flatMap((feature) => feature.jobs ?? []),
    () => services,
  );
  const services: Services = { config, db, jobs, log, report, print };

  async function close() {
    await jobs.stop();
    await Promise.all([disconnect(), flush()]);
  }

  try {
    await exclusively(async () => {
      await migrate(
        db,
        features.flatMap((feature) => feature.migrations ?? []),
      );
      await jobs.install();
      for (const feature of features) await feature.prepare?.(services);
    });
  } catch (error) {
    await close();
    throw error;
  }
  return { services, startWorkers: () => jobs.work(), share, close };
}

/** Opens the database for one command: `dataDir` if given, else `DATABASE_URL`, else ./.skingrade. */
export async function withServices<T>(
  options: ConfigOptions,
  work: (services: Services) => Promise<T>,
): Promise<T> {
  const config = readConfig(options);
  if ('dataDir' in config.database) config.database.guest = true;
  const { services, close } = await openServices(config);
  try {
    return await work(services);
  } finally {
    await close();
  }
}
