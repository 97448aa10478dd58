import { endpoints } from '@skingrade/contract/admin';
import Koa from 'koa';
import compress from 'koa-compress';
import type { Services } from '../services';
import { serveApi } from './api';
import { logAndCatch } from './errors';
import type { Handlers } from './handler';
import { securityHeaders } from './headers';
import { servePages } from './pages';

const CALLER_LEFT = /^(ECONNRESET|EPIPE|ERR_STREAM_PREMATURE_CLOSE|HPE_.*)$/;

export function createApp(services: Services, handlers: Handlers<typeof endpoints>, distDir: string): Koa {
  const { trustedProxies } = services.config;
  const app = new Koa({ proxy: trustedProxies > 0, maxIpsCount: trustedProxies });
  app.on('error', (error: NodeJS.ErrnoException) => {
    if (!CALLER_LEFT.test(error.code ?? '')) services.report(error, 'response');
  });
  return app
    .use(logAndCatch(services))
    .use(securityHeaders(services.config))
    .use(compress({ threshold: 4096 }))
    .use(serveApi(services, endpoints, handlers))
    .use(servePages(distDir));
}
