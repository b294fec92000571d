export const mediaMigration = `
create type media_kind as enum ('photo', 'video', 'certificate');

create table media (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  outing_id uuid references outings on delete cascade,
  dog_id uuid,
  kind media_kind not null,
  storage_key text not null unique generated always as (
    'users/' || owner_id::text
      || coalesce('/outings/' || outing_id::text, '/dogs/' || dog_id::text) || '/' || id::text
  ) stored,
  -- False from the reservation until the cleaned file is in the store.
  is_ready boolean not null default false,
  declared_bytes integer not null,
  content_type text,
  stored_bytes integer,
  thumbnail_bytes integer,
  width integer,
  height integer,
  duration_sec smallint,
  reserved_at timestamptz not null,
  created_at timestamptz not null default clock_timestamp(),
  foreign key (dog_id, owner_id) references dogs (id, owner_id) on delete cascade,
  check (num_nonnulls(outing_id, dog_id) = 1),
  check (kind <> 'video' or outing_id is not null),
  check (kind <> 'certificate' or dog_id is not null),
  check (not is_ready or (content_type, stored_bytes) is not null)
);
create index on media (owner_id);
create index on media (outing_id, created_at) where outing_id is not null;
create index on media (dog_id) where dog_id is not null;
create unique index media_dog_file_key on media (dog_id, kind) where is_ready and dog_id is not null;
create index on media (reserved_at) where not is_ready;

-- A trigger, because rows also go by cascade from an outing, a dog or a user.
create function enqueue_media_file_deletion() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job(
    'delete-media-files', json_build_object('storageKeys', json_agg(storage_key)), max_attempts => 1000
  )
  from (select storage_key, row_number() over () / 100 as batch from deleted_media) numbered
  group by batch;
  return null;
end $$;

create trigger media_deleted after delete on media referencing old table as deleted_media
  for each statement execute function enqueue_media_file_deletion();
`;
