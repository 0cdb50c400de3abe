export const events = `
  create table events (
    id uuid primary key default gen_random_uuid(),
    host_id uuid not null references users on delete cascade,
    client_id text,
    title text not null check (char_length(title) between 3 and 60),
    category text not null,
    description text not null default '' check (char_length(description) <= 1000),
    cover_url text,
    start_at timestamptz not null,
    end_at timestamptz check (end_at > start_at),
    finish_at timestamptz not null,
    time_zone text not null,
    location point not null,
    pin point not null,
    place_name text not null check (char_length(place_name) between 1 and 120),
    visibility text not null check (visibility in ('public', 'private')),
    status text not null default 'scheduled'
      check (status in ('scheduled', 'cancelled', 'ended', 'hidden')),
    max_participants integer check (max_participants between 2 and 100),
    participant_count integer not null check (participant_count >= 0),
    created_at timestamptz not null,
    constraint never_overbooked check (participant_count <= max_participants),
    unique (host_id, client_id)
  );
  -- Holds all that the map needs to count a busy area without reading the table.
  create index on events using gist (pin)
    include (id, host_id, category, visibility, location, start_at, finish_at)
    where status = 'scheduled';
  create index on events (finish_at) where status = 'scheduled';

  create table participations (
    event_id uuid not null references events on delete cascade,
    user_id uuid not null references users on delete cascade,
    state text not null check (state in ('requested', 'joined', 'left', 'removed', 'declined')),
    note text check (char_length(note) <= 200),
    first_requested_at timestamptz,
    updated_at timestamptz not null,
    primary key (event_id, user_id)
  );
  create index on participations (user_id, state) include (event_id);
`;
