import type { Migration } from '../database/migrate';

export const migrations: Migration[] = [
  {
    name: '001-accounts',
    up: (db) =>
      db.raw(`
        create table accounts (
          id uuid primary key default gen_random_uuid(),
          email text not null unique,
          password_hash text not null,
          curator boolean not null default false,
          plan text check (plan in ('monthly', 'annual')),
          plan_expires_at timestamptz,
          created_at timestamptz not null default now(),
          check ((plan is null) = (plan_expires_at is null))
        );

        create table sessions (
          id uuid primary key default gen_random_uuid(),
          account_id uuid not null references accounts on delete cascade,
          kind text not null check (kind in ('app', 'admin')),
          token_hash bytea not null unique,
          token_expires_at timestamptz not null,
          family_hash bytea unique,
          refresh_hash bytea,
          previous_refresh_hash bytea,
          rotation_salt text,
          rotated_at timestamptz,
          expires_at timestamptz not null
        );
        create index on sessions (account_id);
        create index on sessions (expires_at);

        create table password_resets (
          token_hash bytea primary key,
          account_id uuid not null references accounts on delete cascade,
          expires_at timestamptz not null
        );
        create index on password_resets (account_id);

        create table known_devices (
          account_id uuid not null references accounts on delete cascade,
          token_hash bytea not null,
          expires_at timestamptz not null,
          primary key (account_id, token_hash)
        );
        create index on known_devices (expires_at);

        create table throttles (
          key_hash bytea primary key,
          count integer not null,
          expires_at timestamptz not null
        );
      `),
  },
];
