export const notificationsMigration = `
create table devices (
  id uuid primary key default gen_random_uuid(),
  push_token text not null unique,
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users on delete cascade
);
create index on devices (session_id);
create index on devices (user_id);

create type notification_event as enum (
  'care-reminder', 'breeding-alert', 'meet-invite', 'meet-changed', 'meet-cancelled',
  'team-invite', 'team-admin', 'follow-request', 'new-follower', 'follow-approved',
  'like', 'comment'
);

-- A row holds references and no text, so that it shows nothing that its user can no longer see.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  event notification_event not null,
  actor_id uuid references users on delete cascade,
  outing_id uuid references outings on delete cascade,
  comment_id uuid references comments on delete cascade,
  team_id uuid references teams on delete cascade,
  meet_id uuid references meets on delete cascade,
  -- With team_id, replaces meet_id once a cancelled meet is deleted.
  meet_date date,
  sent_at timestamptz(3) not null,
  is_read boolean not null default false
);
create index notifications_inbox_idx on notifications (user_id, sent_at desc, id desc);
create index on notifications (sent_at);
create index on notifications (actor_id) where actor_id is not null;
create index on notifications (outing_id) where outing_id is not null;
create index on notifications (comment_id) where comment_id is not null;
create index on notifications (team_id) where team_id is not null;
create index on notifications (meet_id) where meet_id is not null;

create type breeding_alert_kind as enum ('mating', 'whelping', 'heat');

-- A care reminder or a breeding alert. It is pending until notification_id is set.
create table reminders (
  id bigint generated always as identity primary key,
  owner_id uuid not null references users on delete cascade,
  event notification_event not null,
  due_on date not null,
  dog_id uuid,
  alert_kind breeding_alert_kind,
  notification_id uuid references notifications on delete cascade,
  -- Announced, then moved or cancelled. The row stays so that moving it back repeats nothing.
  is_withdrawn boolean not null default false,
  foreign key (dog_id, owner_id) references dogs (id, owner_id) on delete cascade,
  unique (dog_id, alert_kind, due_on)
);
create index reminders_pending_idx on reminders (due_on) where notification_id is null;
create index on reminders (owner_id);
create index on reminders (notification_id) where notification_id is not null;
`;
