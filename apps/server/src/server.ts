import type { Config } from './config';
import { features, handlers } from './features';
import { createApp } from './http/app';
import { listen } from './http/listen';
import { openServices, type OpenServices, type Outputs } from './open';
import type { Services } from './services';

export interface ServerOptions extends Outputs {
  host: string;
  port: number;
  /** The folder that holds the built `web` and `admin`. */
  distDir: string;
  /** False leaves jobs to `services.jobs.drain()`. */
  workers?: boolean;
}

export interface RunningServer {
  url: string;
  services: Services;
  /** Takes no new request, lets those under way and the running jobs finish, and closes the database. */
  stop: () => Promise<void>;
}

export async function startServer(config: Config, options: ServerOptions): Promise<RunningServer> {
  const { host, port, distDir, workers = true } = options;
  const http = await listen(host, port);
  const { url } = http;

  const publicUrl = config.publicUrl ?? (config.demo ? url : undefined);
  let opened: OpenServices | undefined;
  const stop = () => http.stop().then(opened?.close);
  try {
    opened = await openServices({ ...config, publicUrl }, options);
    for (const feature of features) await feature.warmUp?.(opened.services);
    await opened.share?.();
  } catch (error) {
    await stop();
    throw error;
  }

  const handle = createApp(opened.services, handlers, distDir).callback();
  http.serve((request, response) => void handle(request, response));
  if (workers) opened.startWorkers();
  return { url, services: opened.services, stop };
}
