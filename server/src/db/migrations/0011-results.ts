export const resultsMigration = `
create type result_kind as enum ('hunt_trial', 'conformation', 'competition');

create table results (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  dog_id uuid not null,
  kind result_kind not null,
  date date not null,
  event text not null,
  points smallint check (points >= 0),
  "placing" smallint check ("placing" >= 1),
  grade text,
  judge_notes text,
  foreign key (dog_id, owner_id) references dogs (id, owner_id) on delete cascade
);
create index on results (dog_id, date, id);
create index on results (owner_id);
`;
