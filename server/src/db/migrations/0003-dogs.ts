export const dogsMigration = `
create type sex as enum ('m', 'f');
create type dog_status as enum ('hunting', 'resting', 'retired', 'rehomed', 'dead');

create table dogs (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  sex sex not null,
  breed text,
  birth_date date,
  specialty text,
  studbook_no text,
  chip text check (chip ~ '^[0-9]{15}$'),
  tattoo text,
  status dog_status not null default 'hunting',
  resting_until date,
  created_at timestamptz not null default now(),
  unique (id, owner_id),
  constraint dogs_chip_key unique (owner_id, chip)
);
create index on dogs (owner_id, name, id);

create table aptitude_ratings (
  dog_id uuid not null references dogs on delete cascade,
  season smallint not null,
  speed smallint check (speed between 0 and 5),
  close_work smallint check (close_work between 0 and 5),
  bay smallint check (bay between 0 and 5),
  "trailing" smallint check ("trailing" between 0 and 5),
  starter smallint check (starter between 0 and 5),
  stamina smallint check (stamina between 0 and 5),
  primary key (dog_id, season)
);

create table dog_groups (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  unique (id, owner_id)
);
create unique index dog_groups_name_key on dog_groups (owner_id, lower(name));

create table dog_group_members (
  group_id uuid not null,
  dog_id uuid not null,
  owner_id uuid not null,
  primary key (group_id, dog_id),
  foreign key (group_id, owner_id) references dog_groups (id, owner_id) on delete cascade,
  foreign key (dog_id, owner_id) references dogs (id, owner_id) on delete cascade
);
create index on dog_group_members (dog_id);
`;
