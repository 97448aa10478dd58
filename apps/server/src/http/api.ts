import Router from '@koa/router';
import type { Endpoint, EndpointTable } from '@skingrade/contract';
import type { Middleware } from 'koa';
import type { Services } from '../services';
import { guards } from './access';
import { HttpError, notFound } from './errors';
import type { Handlers } from './handler';
import { inputReader } from './input';
import { replyWriter } from './reply';
import { turnsByNetwork } from './turns';

type AnyHandler = (call: object) => Promise<object> | object;

const paramCount = ({ path }: Endpoint) => path.split(':').length;

/** Serves the table. No route is made in any other way, so none can lack its guard or its checks. */
export function serveApi<T extends EndpointTable>(
  services: Services,
  table: T,
  handlers: Handlers<T>,
): Middleware {
  const router = new Router<{ endpoint: string }>();
  const inTurn = turnsByNetwork(services.config);
  // `/products/export` must be tried before `/products/:id`.
  for (const [name, endpoint] of Object.entries(table).sort(
    ([, a], [, b]) => paramCount(a) - paramCount(b),
  )) {
    const [guard, read, write] = [guards[endpoint.access], inputReader(endpoint), replyWriter(endpoint)];
    const handle = handlers[name] as AnyHandler;
    router.register(endpoint.path, [endpoint.method], async (ctx) => {
      ctx.state.endpoint = name;
      ctx.set('Cache-Control', 'no-store');
      const caller = await guard(services.db, ctx);
      const call = { services, ctx, ...caller, ...(await read(ctx, ctx.params)) };
      write(ctx, endpoint.costly ? await inTurn(ctx, () => handle(call)) : await handle(call));
    });
  }

  const routes = router.routes() as Middleware;
  return (ctx, next): unknown => {
    if (!/^\/api(\/|$)/.test(ctx.path)) return next();
    return routes(ctx, () => {
      const allowed = router.match(ctx.path, ctx.method).path.flatMap(({ methods }) => methods);
      if (allowed.length === 0) throw notFound();
      ctx.set('Allow', allowed.join(', '));
      throw new HttpError(405, 'wrong_method', `This address takes ${allowed.join(', ')}.`);
    });
  };
}
