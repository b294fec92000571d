export const socialMigration = `
create type follow_status as enum ('pending', 'approved');

create table follows (
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  status follow_status not null,
  created_at timestamptz(3) not null default now(),
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index on follows (followee_id, status, created_at, follower_id);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);

create table likes (
  outing_id uuid not null references outings on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (outing_id, user_id)
);
create index on likes (user_id);

create table comments (
  id uuid primary key,
  outing_id uuid not null references outings on delete cascade,
  user_id uuid not null references users on delete cascade,
  text text not null,
  created_at timestamptz(3) not null default now(),
  edited_at timestamptz,
  -- A deleted comment keeps its row without its text, so that a late retry cannot restore it.
  deleted_at timestamptz,
  check ((deleted_at is not null) = (text = ''))
);
create index on comments (outing_id, created_at, id);
create index on comments (user_id);

create type report_reason as enum ('harassment', 'illegal', 'graphic', 'privacy', 'spam', 'other');

-- Open reports only. A report with neither outing_id nor comment_id is about the user.
create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users on delete cascade,
  reported_user_id uuid not null references users on delete cascade,
  outing_id uuid references outings on delete cascade,
  comment_id uuid references comments on delete cascade,
  reason report_reason not null,
  details text,
  -- A copy of the reported text, which its author could otherwise edit before the review.
  content text,
  created_at timestamptz not null default now(),
  check (outing_id is null or comment_id is null)
);
create unique index reports_subject_key
  on reports (reporter_id, coalesce(comment_id, outing_id, reported_user_id));
create index on reports (reported_user_id);
create index on reports (outing_id);
create index on reports (comment_id);

create index outings_public_feed_idx on outings (published_at, id) include (author_id)
  where visibility = 'public' and status <> 'draft' and taken_down_at is null;
create index outings_author_feed_idx on outings (author_id, published_at, id)
  where visibility <> 'private' and status <> 'draft' and taken_down_at is null;
create index outings_team_feed_idx on outings (team_id, published_at, id) include (author_id)
  where visibility <> 'private' and status <> 'draft' and taken_down_at is null
    and team_id is not null;

-- One key per rotation of the words of a name or handle, so that a search starting at any word
-- is one index range: "a b c" has the keys "a b c", "b c a" and "c a b".
create table user_search_keys (
  search_key text collate "C" not null,
  user_id uuid not null references users on delete cascade,
  primary key (search_key, user_id)
);
create index on user_search_keys (user_id);

create function replace_user_search_keys() returns trigger language plpgsql as $$
begin
  delete from user_search_keys where user_id = new.id;
  insert into user_search_keys (search_key, user_id)
  select distinct array_to_string(words[word_index:] || words[:word_index - 1], ' '), new.id
  from unnest(array[new.search_name, translate(new.handle, '._-', '   ')]) as name,
    array_remove(string_to_array(name, ' '), '') as words,
    generate_subscripts(words, 1) as word_index;
  return null;
end $$;

create trigger replace_search_keys after insert or update of handle, search_name on users
  for each row when (new.handle is not null) execute function replace_user_search_keys();
`;
