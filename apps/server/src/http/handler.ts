import type { Readable } from 'node:stream';
import type { Endpoint, EndpointTable, ParsedRequestOf, ReplyOf } from '@skingrade/contract';
import type { Context } from 'koa';
import type { SignedIn } from '../accounts/sessions';
import type { Services } from '../services';

export interface Download {
  fileName: string;
  content: Readable;
}

export type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  services: Services;
  ctx: Context;
} & (E extends {
    access: 'public';
  }
    ? unknown
    : SignedIn) &
  (E extends { upload: true } ? { upload: AsyncIterable<Buffer> } : unknown);

type Answer<E extends Endpoint> = E extends { download: string } ? Download : ReplyOf<E>;

type Handler<E extends Endpoint> = (call: Call<E>) => Promise<Answer<E>> | Answer<E>;

export type Handlers<T extends EndpointTable> = { [Name in keyof T]: Handler<T[Name]> };
