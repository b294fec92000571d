export const outingsMigration = `
create type outing_kind as enum ('hunt', 'formal_hunt', 'training', 'followed_hunt');
create type outing_status as enum ('draft', 'saved', 'weatherPending');
create type visibility as enum ('private', 'followers', 'public');

create table outings (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  team_id uuid references teams on delete set null,
  status outing_status not null,
  revision integer not null default 1,
  draft_id uuid,
  kind outing_kind not null default 'hunt',
  hunt_name text,
  date date not null,
  start_time text,
  end_time text,
  time_zone text not null,
  place_name text,
  commune text,
  department text,
  lat double precision check (lat between -90 and 90),
  lon double precision check (lon between -180 and 180),
  weather jsonb,
  game text,
  animals_started smallint check (animals_started between 0 and 999),
  story text,
  private_notes text,
  best_dog_id uuid,
  visibility visibility not null default 'private',
  hide_place boolean not null default false,
  hide_bag boolean not null default false,
  published_at timestamptz(3),
  taken_down_at timestamptz,
  created_at timestamptz(3) not null default now(),
  check (end_time > start_time),
  check ((lat is null) = (lon is null)),
  check (status = 'draft' or visibility = 'private' or published_at is not null)
);
create index outings_author_idx on outings (author_id, date desc, created_at desc, id desc);
create index outings_team_idx on outings (team_id, date desc, created_at desc, id desc)
  where team_id is not null;
create index outings_best_dog_idx on outings (best_dog_id, date) where best_dog_id is not null;

create table outing_dogs (
  outing_id uuid not null references outings on delete cascade,
  -- No foreign key: the row outlives its dog and is then shown as a deleted dog.
  dog_id uuid not null,
  selection_index smallint not null,
  score smallint check (score between 0 and 5),
  -- Copied from the outing on each save, so that a dog's season is one range of the index below.
  outing_date date not null,
  is_draft boolean not null default false,
  primary key (outing_id, dog_id)
);
create index outing_dogs_dog_idx on outing_dogs (dog_id, is_draft, outing_date)
  include (outing_id, score);

create table bag_items (
  outing_id uuid not null references outings on delete cascade,
  row_index smallint not null,
  species text not null,
  count smallint not null check (count between 0 and 999),
  primary key (outing_id, row_index)
);

create table outing_tombstones (
  id uuid primary key,
  author_id uuid not null references users on delete cascade
);
create index on outing_tombstones (author_id);
`;
