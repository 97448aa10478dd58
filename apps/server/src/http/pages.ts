import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { send } from '@koa/send';
import type { Context, Middleware } from 'koa';
import { notFound } from './errors';

/** Metro and Expo put a 32-digit hash in a file's name, and Vite keeps its hashed files in `assets`. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$|^\/admin\/assets\//;

async function sendFile(ctx: Context, root: string, path: string): Promise<string | undefined> {
  try {
    return await send(ctx, path, { root });
  } catch (error) {
    // A missing file, or a path that is malformed or leaves the folder.
    if ((error as { status: number }).status < 500) return undefined;
    throw error;
  }
}

/** Serves the built admin at /admin and the web app at /. A path with no extension is one of their pages. */
export function servePages(distDir: string): Middleware {
  // By content, since npm gives every packed file the same date. The key changes with a rebuild.
  const etags = new Map<string, string>();
  async function etagOf(file: string, modified: string): Promise<string> {
    const key = `${file} ${modified}`;
    const etag =
      etags.get(key) ??
      `W/"${createHash('sha256')
        .update(await readFile(file))
        .digest('base64url')}"`;
    etags.set(key, etag);
    return etag;
  }

  return async (ctx) => {
    if (!['GET', 'HEAD'].includes(ctx.method)) throw notFound();
    const inAdmin = /^\/admin(\/|$)/.test(ctx.path);
    const root = join(distDir, inAdmin ? 'admin' : 'web');
    const path = inAdmin ? ctx.path.slice('/admin'.length) : ctx.path;

    const isPage = extname(path) === '';
    const file = await sendFile(ctx, root, isPage ? 'index.html' : path);
    if (!file) throw isPage ? notFound('These pages are not built. Run `npm run build`.') : notFound();

    ctx.etag = await etagOf(file, ctx.response.get('Last-Modified'));
    ctx.remove('Last-Modified');
    ctx.set('Cache-Control', HASHED.test(ctx.path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    if (ctx.fresh) ctx.status = 304;
  };
}
