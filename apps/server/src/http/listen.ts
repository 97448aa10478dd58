import { once } from 'node:events';
import { createServer, STATUS_CODES, type RequestListener, type Server } from 'node:http';
import { isIPv6, type AddressInfo, type Socket } from 'node:net';
import type { Duplex } from 'node:stream';

const SHUTDOWN_GRACE_MS = 10_000;

async function bind(http: Server, host: string, port: number): Promise<string> {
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

const errorJson = (code: string, message: string) => JSON.stringify({ error: { code, message } });

/** Node answers a request that it cannot parse before any handler runs, and by itself with no body. */
function answerUnparsed({ code }: NodeJS.ErrnoException, socket: Duplex): void {
  if (!socket.writable || !code?.startsWith('HPE_')) return void socket.destroy();
  const [status, body] =
    code === 'HPE_HEADER_OVERFLOW'
      ? [431, errorJson('too_large', 'The address or the headers are too long.')]
      : [400, errorJson('invalid_request', 'The request is not valid HTTP.')];
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}

const answerStarting: RequestListener = (_, response) => {
  response.writeHead(503, { 'Content-Type': 'application/json', 'Retry-After': '1' });
  response.end(errorJson('starting', 'The server is starting. Try again.'));
};

/** Takes the port at once, and answers 503 until `serve` is called. */
export async function listen(host: string, port: number) {
  // Idle connections outlast a load balancer's usual 60 s, and a large upload may take an hour.
  const http = createServer({ keepAliveTimeout: 65_000, requestTimeout: 60 * 60_000 }, answerStarting);
  http.on('clientError', answerUnparsed);
  return {
    stop: stopperFor(http),
    url: await bind(http, host, port),
    serve: (listener: RequestListener) => void http.off('request', answerStarting).on('request', listener),
  };
}
