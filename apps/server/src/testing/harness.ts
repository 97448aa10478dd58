import { randomUUID } from 'node:crypto';
import { createClient, CSRF_HEADER } from '@skingrade/contract';
import { endpoints, type AdminClient } from '@skingrade/contract/admin';
import { beforeAll } from 'vitest';
import { hashPassword } from '../accounts/passwords';
import { startAdminSession, startAppSession } from '../accounts/sessions';
import { csrfTokenFor } from '../accounts/tokens';
import { grantPlan } from '../billing/plans';
import { readConfig, type Config } from '../config';
import { startServer, type RunningServer } from '../server';
import { createTestDatabase } from './databases';

export const PASSWORD = 'a long test password';

export type Role = 'free' | 'premium' | 'curator';

export interface TestUser {
  id: string;
  email: string;
  /** What proves the role: a bearer token, or a curator's cookie and CSRF token. */
  headers: Record<string, string>;
  api: AdminClient;
}

export interface TestServer extends RunningServer {
  /** The client of someone who is not signed in. */
  api: AdminClient;
  /** Makes a new account in that role. */
  signIn: (role: Role) => Promise<TestUser>;
  logs: string[];
  printed: string[];
}

export interface TestServerOptions extends Partial<Config> {
  distDir?: string;
  /** Jobs run only in `services.jobs.drain()` unless this is true. */
  workers?: boolean;
}

/** A real server on a free port, with a database of its own unless `database` names one. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { distDir = 'no-such-folder', workers = false, ...overrides } = options;
  const { location, drop } = options.database
    ? { location: options.database, drop: undefined }
    : await createTestDatabase();
  const logs: string[] = [];
  const printed: string[] = [];
  const server = await startServer(
    { ...readConfig({}, { LOG_LEVEL: 'debug' }), database: location, ...overrides },
    {
      host: '127.0.0.1',
      port: 0,
      distDir,
      workers,
      print: (line) => printed.push(line),
      logTo: {
        write(line) {
          logs.push(line);
          if (line.includes('fault in full')) console.error(JSON.parse(line).err);
        },
      },
    },
  );
  const { db } = server.services;
  const clientWith = (headers: Record<string, string>) =>
    createClient(endpoints, { baseUrl: server.url, credentials: () => headers });
  const passwordHash = await hashPassword(PASSWORD);

  async function credentialsFor(role: Role, id: string): Promise<Record<string, string>> {
    if (role === 'curator') {
      const token = await startAdminSession(db, id);
      return { Cookie: `skingrade_admin=${token}`, [CSRF_HEADER]: csrfTokenFor(token) };
    }
    if (role === 'premium') await grantPlan(db, id, 'monthly');
    return { Authorization: `Bearer ${(await startAppSession(db, id)).token}` };
  }

  return {
    ...server,
    api: clientWith({}),
    logs,
    printed,
    async signIn(role) {
      const id = randomUUID();
      const email = `${role}-${id}@example.com`;
      await db('accounts').insert({ id, email, password_hash: passwordHash, curator: role === 'curator' });
      const headers = await credentialsFor(role, id);
      return { id, email, headers, api: clientWith(headers) };
    },
    async stop() {
      await server.stop();
      await drop?.();
    },
  };
}

/** One server for the enclosing test file or suite. Its fields are there once the tests run. */
export function useTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    return () => server.stop();
  });
  return server;
}
