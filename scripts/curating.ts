import { randomUUID } from 'node:crypto';
import { createClient, CSRF_HEADER, unwrap } from '@skingrade/contract';
import { endpoints, type AdminClient, type CuratorSession } from '@skingrade/contract/admin';
import { skingrade } from './serve-process';

const email = 'curator@example.com';

/** The token of a new curator's one-time link. */
export async function inviteCurator(databaseUrl: string): Promise<string> {
  const { stdout } = await skingrade(['curator', 'add', email], { DATABASE_URL: databaseUrl });
  return /token=([\w-]+)/.exec(stdout)?.[1] ?? '';
}

/** Accepts the invitation, and gives the headers that prove the role. */
export async function becomeCurator(url: string, token: string): Promise<Record<string, string>> {
  const response = await fetch(url + endpoints.setUpCurator.path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token, email, password: randomUUID() }),
  });
  const { csrfToken } = (await response.json()) as CuratorSession;
  const cookies = response.headers.getSetCookie().map((cookie) => cookie.replace(/;.*/, ''));
  return { Cookie: cookies.join('; '), [CSRF_HEADER]: csrfToken };
}

export const curatorClient = (baseUrl: string, headers: Record<string, string>): AdminClient =>
  createClient(endpoints, { baseUrl, credentials: () => headers });

/** Drafts a floor of 4.5% for niacinamide, and gives the draft's fingerprint. */
export async function draftStricterNiacinamide(api: AdminClient): Promise<string> {
  const { published } = await unwrap(api.getDraft());
  const before = published.actives.find(({ id }) => id === 'niacinamide') ?? null;
  const change = {
    section: 'actives',
    key: 'niacinamide',
    before,
    after: { ...before, effectiveMin: 4.5 },
  } as const;
  return (await unwrap(api.editDraft({ body: { changes: [change] } }))).fingerprint;
}
