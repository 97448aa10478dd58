import type { Migration } from '../database/migrate';

// Curators are named by email and not by key, so that the record outlives their accounts.
export const migrations: Migration[] = [
  {
    name: '010-reference',
    up: (db) =>
      db.raw(`
        create table reference_versions (
          number integer primary key,
          id uuid not null default gen_random_uuid(),
          version text not null unique,
          kind text not null check (kind in ('release', 'publication', 'rollback')),
          content json not null,
          bundle json check ((bundle is not null) = (kind = 'release')),
          note text not null,
          published_by text,
          published_at timestamptz not null default now()
        );

        create table reference_draft (
          position bigint generated always as identity,
          section text not null,
          key text not null,
          entry json,
          edited_by text,
          edited_at timestamptz not null default now(),
          primary key (section, key)
        );
      `),
  },
  {
    name: '011-audit-log',
    up: (db) =>
      db.raw(`
        create table audit_log (
          id integer generated always as identity primary key,
          at timestamptz not null default now(),
          actor text,
          action text not null,
          subject text,
          account_id uuid references accounts on delete set null,
          detail text not null
        );
        create index on audit_log (account_id) where account_id is not null;
        create index on accounts (plan_expires_at desc, email) where plan is not null;
      `),
  },
];
