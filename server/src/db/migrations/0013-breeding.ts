export const breedingMigration = `
create type breeding_event_kind as enum ('heat', 'mating', 'whelping');

create table breeding_events (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  dog_id uuid not null,
  kind breeding_event_kind not null,
  date date not null,
  sire_id uuid check (sire_id is null or kind <> 'heat'),
  -- Constants that let the foreign keys check the sex of each mate, also when it changes.
  dog_sex sex not null default 'f' check (dog_sex = 'f'),
  sire_sex sex not null default 'm' check (sire_sex = 'm'),
  foreign key (dog_id, owner_id) references dogs (id, owner_id) on delete cascade,
  constraint breeding_events_dam_fkey foreign key (owner_id, dog_id, dog_sex)
    references ancestors (owner_id, id, sex) on delete cascade,
  constraint breeding_events_sire_fkey foreign key (owner_id, sire_id, sire_sex)
    references ancestors (owner_id, id, sex) on delete set null (sire_id)
);
create index on breeding_events (dog_id);
create index on breeding_events (owner_id);
create index on breeding_events (sire_id);

create table litter_puppies (
  dog_id uuid primary key references dogs on delete cascade,
  event_id uuid not null references breeding_events on delete cascade
);
create index on litter_puppies (event_id);

create table breeding_settings (
  dog_id uuid primary key references dogs on delete cascade,
  is_muted boolean not null default false,
  heats_checked_until date
);

-- A deleted dog stays as a plain ancestor while a pedigree or a mating names it. Any other is
-- erased from the graph, with the placeholders that only it reached.
create function delete_unused_ancestor() returns trigger language plpgsql as $$
begin
  if exists (select from ancestors where sire_id = old.id or dam_id = old.id)
    or exists (select from breeding_events where sire_id = old.id) then
    return old;
  end if;
  with recursive unused as (
    select id, sire_id, dam_id from ancestors where id = old.id
    union
    select parent.id, parent.sire_id, parent.dam_id
    from unused join ancestors parent on parent.id = any(array[unused.sire_id, unused.dam_id])
    where parent.name is null
  )
  delete from ancestors where id = any(array(select id from unused));
  return old;
end $$;

create trigger delete_unused_ancestor before delete on dogs
  for each row execute function delete_unused_ancestor();
`;
