export const meetsMigration = `
create type meet_status as enum ('planned', 'converted', 'cancelled');
create type meet_answer as enum ('yes', 'maybe', 'no');

create table meets (
  id uuid primary key,
  team_id uuid not null references teams on delete cascade,
  planner_id uuid references users on delete set null,
  status meet_status not null default 'planned',
  -- Counts the changes, so that a calendar replaces its copy of the event.
  revision integer not null default 0,
  date date not null,
  time text,
  time_zone text not null,
  place_name text,
  commune text,
  department text,
  lat double precision check (lat between -90 and 90),
  lon double precision check (lon between -180 and 180),
  note text,
  note_author_id uuid references users on delete set null,
  outing_id uuid unique references outings on delete set null,
  unique (id, team_id),
  check ((lat is null) = (lon is null)),
  check (status = 'converted' or (outing_id is null and place_name is not null))
);
create index on meets (team_id, date, coalesce(time, ''), id);
create index on meets (planner_id);
create index on meets (note_author_id);

create table meet_replies (
  meet_id uuid not null,
  user_id uuid not null,
  team_id uuid not null,
  answer meet_answer not null,
  primary key (meet_id, user_id),
  foreign key (meet_id, team_id) references meets (id, team_id) on delete cascade,
  foreign key (team_id, user_id) references team_members on delete cascade
);
create index on meet_replies (team_id, user_id);

create table meet_reply_dogs (
  meet_id uuid not null,
  user_id uuid not null,
  dog_id uuid not null,
  team_id uuid not null,
  primary key (meet_id, user_id, dog_id),
  foreign key (meet_id, user_id) references meet_replies on delete cascade,
  foreign key (team_id, dog_id) references team_dog_shares on delete cascade
);
create index on meet_reply_dogs (team_id, dog_id);

create function release_meet_of_outing() returns trigger language plpgsql as $$
begin
  if old.status = 'draft' then
    update meets set status = 'planned', outing_id = null where outing_id = old.id;
  elsif old.hide_place then
    -- Without its outing, nothing would keep the meet's place hidden.
    update meets
    set place_name = null, commune = null, department = null, lat = null, lon = null, note = null
    where outing_id = old.id;
  end if;
  return old;
end $$;

create trigger release_meet before delete on outings
  for each row when (old.status = 'draft' or old.hide_place)
  execute function release_meet_of_outing();

-- The draft stays with the former admin, who may have typed into it.
create function reopen_unreported_meets() returns trigger language plpgsql as $$
begin
  update meets set status = 'planned', outing_id = null
  from outings
  where meets.team_id = new.id and outings.id = meets.outing_id and outings.status = 'draft';
  return null;
end $$;

create trigger reopen_meets after update of admin_id on teams
  for each row when (old.admin_id <> new.admin_id)
  execute function reopen_unreported_meets();
`;
