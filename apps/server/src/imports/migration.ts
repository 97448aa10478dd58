import type { Migration } from '../database/migrate';

export const importsMigration: Migration = {
  name: '021-imports',
  up: (db) =>
    db.raw(`
      create table imports (
        id serial primary key,
        file_name text not null,
        format text not null,
        ignored_columns text[] not null,
        dry_run boolean not null,
        state text not null default 'reading'
          check (state in ('reading', 'running', 'done', 'failed', 'cancelled')),
        error text,
        total integer not null default 0,
        added integer not null default 0,
        updated integer not null default 0,
        unchanged integer not null default 0,
        rejected integer not null default 0,
        notes integer not null default 0,
        failures integer not null default 0,
        staged boolean not null default true,
        started_by text,
        started_at timestamptz not null default now(),
        queued_at timestamptz,
        touched_at timestamptz not null default now()
      );

      create table import_batches (
        import_id integer not null references imports,
        first_row integer not null,
        done boolean not null default false,
        rows text not null,
        primary key (import_id, first_row)
      );
      -- Compressing rows that are read once and deleted costs more than it saves.
      alter table import_batches alter rows set storage external;

      create table import_identities (
        import_id integer not null,
        identity text collate "C" not null,
        row integer not null,
        primary key (import_id, identity)
      );

      create table import_problems (
        import_id integer not null,
        kind text not null check (kind in ('rejected', 'note')),
        row integer not null,
        product text not null,
        cause text not null,
        primary key (import_id, kind, row)
      );
    `),
};
