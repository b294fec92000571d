export const careMigration = `
create type care_type as enum ('vaccine', 'deworm', 'antiparasitic', 'vet', 'disinfection', 'food');

create table care_entries (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  type care_type not null,
  series_key text,
  repeated_entry_id uuid references care_entries on delete set null,
  done_on date not null,
  next_on date check (next_on >= done_on),
  -- Equal to next_on until the reminder is postponed, and null once it is dismissed.
  due_on date,
  product text,
  batch text,
  cost_cents integer check (cost_cents >= 0),
  quantity_kg double precision check (quantity_kg >= 0),
  resting_until date,
  notes text,
  created_at timestamptz(3) not null default now(),
  unique (id, owner_id)
);
create index care_entries_log_idx on care_entries (owner_id, done_on desc, created_at desc, id desc);
create index on care_entries (repeated_entry_id) where repeated_entry_id is not null;

-- One row per dog of an entry, or a single row with a null dog_id for the kennel.
create table care_targets (
  id bigint generated always as identity primary key,
  entry_id uuid not null,
  owner_id uuid not null references users on delete cascade,
  dog_id uuid,
  is_replaced boolean not null default false,
  foreign key (entry_id, owner_id) references care_entries (id, owner_id) on delete cascade,
  foreign key (dog_id, owner_id) references dogs (id, owner_id) on delete cascade,
  unique nulls not distinct (entry_id, dog_id)
);
create index on care_targets (owner_id, dog_id);
create index care_targets_open_idx on care_targets (entry_id) where not is_replaced;

-- Deleting the last dog of an entry erases the entry. Deferred, since an edit replaces all targets.
create function delete_untargeted_care_entry() returns trigger language plpgsql as $$
begin
  delete from care_entries
  where id = old.entry_id
    and not exists (select from care_targets where entry_id = care_entries.id offset 0);
  return null;
end $$;
create constraint trigger delete_untargeted_care_entry after delete on care_targets
  deferrable initially deferred for each row execute function delete_untargeted_care_entry();

alter table reminders
  add care_entry_id uuid references care_entries on delete cascade,
  add unique (care_entry_id, due_on),
  add check ((care_entry_id is null) <> (dog_id is null));
`;
