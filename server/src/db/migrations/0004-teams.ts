export const teamsMigration = `
create table teams (
  id uuid primary key,
  name text not null,
  admin_id uuid not null references users,
  created_at timestamptz not null default now()
);
create index on teams (admin_id);

create type member_status as enum ('invited', 'active');

create table team_members (
  team_id uuid not null references teams on delete cascade,
  user_id uuid not null references users on delete cascade,
  status member_status not null,
  joined_at timestamptz,
  primary key (team_id, user_id),
  check (status = 'active' or joined_at is null)
);
create index on team_members (user_id);

create table team_dog_shares (
  team_id uuid not null,
  dog_id uuid not null,
  owner_id uuid not null,
  primary key (team_id, dog_id),
  foreign key (team_id, owner_id) references team_members (team_id, user_id) on delete cascade,
  foreign key (dog_id, owner_id) references dogs (id, owner_id) on delete cascade
);
create index on team_dog_shares (dog_id);
create index on team_dog_shares (team_id, owner_id);
`;
