export const accounts = `
  create table accounts (
    id uuid primary key default gen_random_uuid(),
    email text unique,
    created_at timestamptz not null
  );

  create table identities (
    provider text not null check (provider in ('email', 'apple', 'google')),
    subject text not null,
    account_id uuid not null references accounts on delete cascade,
    refresh_token text,
    primary key (provider, subject)
  );
  create index on identities (account_id);

  create table sign_in_codes (
    email text primary key,
    code_hash text not null,
    attempts integer not null,
    expires_at timestamptz not null
  );

  create table barred_sign_ins (
    hash text primary key,
    expires_at timestamptz not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash text not null unique,
    account_id uuid not null references accounts on delete cascade,
    created_at timestamptz not null
  );
  create index on sessions (account_id);

  create table push_tokens (
    token text primary key,
    platform text not null check (platform in ('ios', 'android')),
    session_id uuid not null references sessions on delete cascade,
    updated_at timestamptz not null
  );
  create index on push_tokens (session_id);

  create table photos (
    id uuid primary key,
    account_id uuid references accounts on delete cascade,
    purpose text not null check (purpose in ('profile', 'cover', 'chat', 'selfie', 'evidence')),
    attached_to uuid,
    width integer not null,
    height integer not null,
    created_at timestamptz not null
  );
  create index on photos (account_id);
  create index on photos (created_at) where attached_to is null;
`;
