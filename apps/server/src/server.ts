import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { isIPv6, type AddressInfo, type Socket } from 'node:net';
import type { Config } from './config';
import { handlers } from './features';
import { createApp } from './http/app';
import { openServices, type Outputs } from './open';
import type { Services } from './services';

const SHUTDOWN_GRACE_MS = 10_000;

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

async function listen(http: Server, host: string, port: number): Promise<string> {
  try {
    await once(http.listen(port, host), 'listening');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Choose another with --port.`
        : `Cannot listen on ${host}, port ${port}: ${message}`,
      { cause: error },
    );
  }
  const reachableAt = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return `http://${isIPv6(reachableAt) ? `[${reachableAt}]` : reachableAt}:${(http.address() as AddressInfo).port}`;
}

/** Gives the function that stops `http` once the requests under way have ended. */
function stopperFor(http: Server): () => Promise<void> {
  const sockets = new Set<Socket>();
  http.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  return async () => {
    const closed = once(http.close(), 'close');
    // Browsers open spare connections, which Node does not count as idle until they have been used.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    // A kept-alive connection turns idle only when its request ends.
    const sweep = setInterval(() => http.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}

const answerStarting: RequestListener = (_, response) => {
  response.writeHead(503, { 'Content-Type': 'application/json', 'Retry-After': '1' });
  response.end(
    JSON.stringify({ error: { code: 'starting', message: 'The server is starting. Try again.' } }),
  );
};

export async function startServer(config: Config, options: ServerOptions): Promise<RunningServer> {
  const { host, port, distDir, workers = true } = options;
  // Idle connections outlast a load balancer's usual 60 s, and a large upload may take an hour.
  const http = createServer({ keepAliveTimeout: 65_000, requestTimeout: 60 * 60_000 }, answerStarting);
  const stopListening = stopperFor(http);
  const url = await listen(http, host, port);

  const publicUrl = config.publicUrl ?? (config.demo ? url : undefined);
  const opened = await openServices({ ...config, publicUrl }, options).catch(async (error: unknown) => {
    await stopListening();
    throw error;
  });
  const handle = createApp(opened.services, handlers, distDir).callback();
  http.off('request', answerStarting).on('request', (request, response) => void handle(request, response));
  await opened.share?.();
  if (workers) opened.startWorkers();

  return { url, services: opened.services, stop: () => stopListening().then(opened.close) };
}
