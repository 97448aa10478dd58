import { createHash } from 'node:crypto';
import type { Endpoint } from '@skingrade/contract';
import type { Context } from 'koa';
import * as v from 'valibot';
import type { Download } from './handler';

/** Unlike `ctx.fresh`, this ignores the `no-cache` that fetch adds to every conditional request. */
const callerHas = (ctx: Context, etag: string) => ctx.get('If-None-Match').includes(etag);

export function replyWriter(endpoint: Endpoint): (ctx: Context, answer: object) => void {
  if ('download' in endpoint) {
    return (ctx, answer) => {
      const { fileName, content } = answer as Download;
      ctx.attachment(fileName);
      ctx.type = endpoint.download;
      ctx.body = content;
    };
  }

  const serialise = (answer: object) => JSON.stringify(v.parse(endpoint.reply, answer));
  if (!endpoint.etag) {
    return (ctx, answer) => {
      ctx.type = 'json';
      ctx.body = serialise(answer);
    };
  }

  // A handler that returns the same object again has it checked, serialised and hashed only once.
  const known = new WeakMap<object, { body: Buffer; etag: string }>();
  return (ctx, answer) => {
    let reply = known.get(answer);
    if (!reply) {
      const body = Buffer.from(serialise(answer));
      reply = { body, etag: `"${createHash('sha256').update(body).digest('base64url')}"` };
      known.set(answer, reply);
    }
    ctx.set({ ETag: `W/${reply.etag}`, 'Cache-Control': 'no-cache' });
    if (callerHas(ctx, reply.etag)) {
      ctx.status = 304;
    } else {
      ctx.type = 'json';
      ctx.body = reply.body;
    }
  };
}
