import type { Migration } from '../database/migrate';

export const catalogMigration: Migration = {
  name: '020-catalog',
  up: (db) =>
    db.raw(`
      create extension if not exists pg_trgm;

      create table catalog_products (
        id uuid primary key,
        revision integer not null default 1,
        updated_at timestamptz not null default now(),
        origin text not null check (origin in ('sample', 'openBeautyFacts', 'curator', 'admin')),
        name text not null,
        brand text not null,
        barcode text collate "C",
        inci_text text not null,
        label_percents jsonb not null,
        category text not null,
        price_minor integer,
        currency text,
        price_date date,
        size text not null,
        size_ml double precision,
        source text not null,
        licence text,
        letter text not null,
        score smallint not null,
        profile jsonb not null,
        ruleset text collate "C" not null,
        match_key text collate "C" not null,
        name_key text collate "C" not null,
        words tsvector not null,
        price_per_ml double precision,
        group_id uuid,
        check (num_nulls(price_minor, currency, price_date) in (0, 3))
      );
      create unique index on catalog_products (barcode) where barcode is not null;
      create unique index on catalog_products (match_key, coalesce(barcode, ''));
      create index on catalog_products using gin (words);
      create index on catalog_products (group_id, price_per_ml, name_key, id)
        where group_id is not null and price_per_ml is not null;
      create index on catalog_products (group_id, name_key, id) where group_id is not null;
      create index on catalog_products (ruleset);
      create index on catalog_products (id) where origin = 'sample';

      create sequence catalog_group_revisions;
      create table catalog_groups (
        id uuid primary key,
        revision bigint not null unique default nextval('catalog_group_revisions'),
        profile jsonb not null,
        letter text not null,
        category text not null,
        currency text,
        price_floor double precision
      );

      create table catalog_words (word text collate "C" primary key);
      create index on catalog_words using gin (word gin_trgm_ops);
    `),
};
