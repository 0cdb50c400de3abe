export const people = `
  -- Narrow on purpose: it is rewritten every few minutes for each active member.
  -- The last three columns are copies from users, so that People filters without a join.
  create table presence (
    user_id uuid primary key references users on delete cascade,
    position point not null,
    active_at timestamptz not null,
    birth_date date not null,
    sleep_mode boolean not null,
    interests text[] not null
  ) with (fillfactor = 90);
  -- GiST takes a range but not a plain date.
  create index on presence using gist (position, daterange(birth_date, birth_date, '[]'));

  create table friend_links (
    id uuid primary key default gen_random_uuid(),
    requester_id uuid not null references users on delete cascade,
    addressee_id uuid not null references users on delete cascade,
    state text not null check (state in ('pending', 'accepted', 'declined', 'cancelled')),
    created_at timestamptz not null,
    updated_at timestamptz not null,
    check (requester_id <> addressee_id)
  );
  create index on friend_links (requester_id, created_at);
  create index on friend_links (addressee_id);
  create unique index on friend_links (requester_id, addressee_id) where state = 'pending';

  create table friendships (
    user_id uuid not null references users on delete cascade,
    friend_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (user_id, friend_id)
  );

  create table profile_visits (
    visited_id uuid not null references users on delete cascade,
    visitor_id uuid not null references users on delete cascade,
    day date not null,
    visited_at timestamptz not null,
    primary key (visited_id, day, visitor_id)
  );
  create index on profile_visits (visitor_id);
`;
