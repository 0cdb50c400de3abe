export const chat = `
  create table conversations (
    id uuid primary key default gen_random_uuid(),
    type text not null check (type in ('event', 'direct')),
    event_id uuid unique references events on delete cascade,
    first_user_id uuid references users on delete cascade,
    second_user_id uuid references users on delete cascade,
    last_seq integer not null default 0,
    last_message_at timestamptz,
    created_at timestamptz not null,
    check (first_user_id < second_user_id),
    unique (first_user_id, second_user_id)
  );

  create table conversation_members (
    conversation_id uuid not null references conversations on delete cascade,
    user_id uuid not null references users on delete cascade,
    last_read_seq integer not null default 0,
    read_at timestamptz,
    joined_at timestamptz not null,
    primary key (conversation_id, user_id)
  );
  create index on conversation_members (user_id);

  create table messages (
    id uuid primary key default gen_random_uuid(),
    conversation_id uuid not null references conversations on delete cascade,
    seq integer not null,
    sender_id uuid not null references users on delete cascade,
    client_id text not null,
    text text check (char_length(text) <= 2000),
    photo_url text,
    photo_aspect real,
    reply_to_id uuid references messages on delete set null,
    reply_preview text check (char_length(reply_preview) <= 120),
    created_at timestamptz not null,
    deleted_at timestamptz,
    unique (conversation_id, seq),
    unique (sender_id, conversation_id, client_id)
  );
  create index on messages (reply_to_id) where reply_to_id is not null;
`;
