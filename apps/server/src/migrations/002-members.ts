export const members = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    auth_id uuid unique references accounts on delete set null,
    display_name text not null check (char_length(display_name) between 2 and 30),
    birth_date date,
    gender text check (gender in ('woman', 'man', 'nonbinary', 'other')),
    bio text not null default '' check (char_length(bio) <= 300),
    photo_urls text[] not null check (cardinality(photo_urls) <= 6),
    interests text[] not null check (cardinality(interests) <= 8),
    city jsonb,
    verification text not null default 'none'
      check (verification in ('none', 'pending', 'verified', 'rejected')),
    role text not null default 'member' check (role in ('member', 'moderator')),
    premium_until timestamptz,
    boosted_until timestamptz,
    hide_distance boolean not null default false,
    sleep_mode boolean not null default false,
    email_notices boolean not null default true,
    suspended boolean not null default false,
    under_review boolean not null default false,
    created_at timestamptz not null,
    deleted_at timestamptz,
    check (deleted_at is not null or (birth_date is not null and city is not null))
  );
  create index on users (id) where suspended;
  create index on users (id) where under_review;
  create index on users (boosted_until) where boosted_until is not null;

  create table subscriptions (
    id text primary key,
    user_id uuid not null references users on delete cascade,
    receipt text not null,
    expires_at timestamptz not null
  );
  create index on subscriptions (user_id);
`;
