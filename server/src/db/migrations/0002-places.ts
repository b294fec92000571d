export const placesMigration = `
create table communes (
  id integer primary key,
  insee_code text not null,
  name text not null,
  parent_name text,
  department text not null,
  department_name text not null,
  postcodes text[] not null,
  population integer not null,
  lat double precision,
  lon double precision,
  approximate boolean not null
);

-- A commune has one key per postcode, and one for each word of its name that a search can start at.
create table commune_keys (
  search_key text collate "C" not null,
  commune_id integer not null,
  is_name_start boolean not null,
  -- Copied from the commune, so that thousands of matches are ranked without a join.
  population integer not null,
  lat double precision,
  lon double precision,
  primary key (search_key, commune_id)
);
-- Finds a key whose first letter was mistyped or left out.
create index on commune_keys (substr(search_key, 2));

create table saved_places (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  search_name text not null,
  commune text,
  department text,
  lat double precision check (lat between -90 and 90),
  lon double precision check (lon between -180 and 180),
  check ((lat is null) = (lon is null))
);
create unique index saved_places_name_key on saved_places (owner_id, search_name, coalesce(commune, ''));
`;
