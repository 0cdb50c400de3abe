export const safety = `
  create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
  );
  create index on blocks (blocked_id, blocker_id);

  create table cases (
    id uuid primary key default gen_random_uuid(),
    target_type text not null check (target_type in ('user', 'event', 'message')),
    target_id uuid not null,
    author_id uuid not null references users on delete cascade,
    fingerprint text not null,
    evidence jsonb not null,
    created_at timestamptz not null,
    unique (target_id, fingerprint)
  );

  create table reports (
    id uuid primary key default gen_random_uuid(),
    case_id uuid references cases on delete set null,
    reporter_id uuid not null references users on delete cascade,
    target_type text not null check (target_type in ('user', 'event', 'message')),
    target_id uuid not null,
    reason text not null
      check (reason in ('spam', 'harassment', 'fake', 'inappropriate', 'unsafe', 'other')),
    note text check (char_length(note) <= 500),
    state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
    created_at timestamptz not null
  );
  create index on reports (case_id, created_at) where case_id is not null;
  create index on reports (target_id) where state = 'open';

  create table verification_requests (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    selfie_url text,
    pose_code text not null,
    state text not null default 'pending' check (state in ('pending', 'approved', 'rejected')),
    reviewed_by uuid references users on delete set null,
    created_at timestamptz not null,
    check ((state = 'pending') = (selfie_url is not null))
  );
  create index on verification_requests (user_id, created_at);
  create unique index on verification_requests (user_id) where state = 'pending';

  create table moderation_actions (
    id bigint primary key generated always as identity,
    moderator_id uuid not null references users on delete cascade,
    action text not null,
    user_id uuid not null references users on delete cascade,
    target_id uuid not null,
    created_at timestamptz not null
  );
  create index on moderation_actions (user_id, id);
`;
