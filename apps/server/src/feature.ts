import type { EndpointTable } from '@skingrade/contract';
import type { Migration } from './database/migrate';
import type { Handlers } from './http/handler';
import type { Job, Services } from './services';

export interface Feature<T extends EndpointTable = EndpointTable> {
  handlers: Handlers<T>;
  migrations?: Migration[];
  jobs?: Job[];
  /** Runs at every start, after the migrations and in one process at a time. */
  prepare?: (services: Services) => Promise<void>;
  /** Runs before a server takes its first request, and never for a command. */
  warmUp?: (services: Services) => Promise<void>;
}
