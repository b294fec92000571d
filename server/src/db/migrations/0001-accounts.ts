export const accountsMigration = `
create type language as enum ('fr', 'en');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  email_confirmed_at timestamptz,
  password_hash text not null,
  handle text unique check (handle ~ '^[a-z0-9._-]{3,20}$'),
  display_name text,
  search_name text not null default '',
  language language not null default 'fr',
  time_zone text not null default 'Europe/Paris',
  accepts_all_followers boolean not null default false,
  allows_dog_naming boolean not null default false,
  allows_social_push boolean not null default true,
  rules_accepted_at timestamptz,
  suspended_at timestamptz,
  created_at timestamptz not null default now()
);
create index users_suspended_idx on users (id) where suspended_at is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  last_used_generation integer not null default 0,
  refreshed_at timestamptz not null
);
create index on sessions (user_id);

create type code_purpose as enum ('confirm_email', 'reset_password');

create table verification_codes (
  user_id uuid not null references users on delete cascade,
  purpose code_purpose not null,
  email text not null,
  code_hash text,
  expires_at timestamptz,
  attempt_count integer not null default 0,
  primary key (user_id, purpose)
);

-- The columns and their order are those that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
`;
