export const ACCOUNTS_SQL = `
create table officers (
  id uuid primary key,
  email text not null unique,
  name text not null,
  role text not null check (role in ('attendant', 'officer', 'supervisor')),
  badge_no text not null,
  active boolean not null
);

create table devices (
  id text primary key,
  installation_id uuid not null unique,
  model text not null,
  has_built_in_printer boolean not null,
  last_sync_at timestamptz
);

create table device_officers (
  device_id text not null references devices,
  officer_id uuid not null references officers,
  last_sign_in_at timestamptz not null,
  primary key (device_id, officer_id)
);

create table sign_in_codes (
  email text primary key,
  code_hash text,
  expires_at timestamptz not null,
  failed_attempt_count integer not null,
  request_count integer not null,
  window_started_at timestamptz not null
);

create table auth_sessions (
  token_hash text primary key,
  officer_id uuid not null references officers,
  device_id text not null references devices,
  expires_at timestamptz not null
);

create table passkeys (
  id uuid primary key,
  credential_id text not null unique,
  public_key bytea not null,
  counter bigint not null,
  officer_id uuid not null references officers,
  device_id text not null references devices,
  created_at timestamptz not null,
  last_used_at timestamptz
);

create table passkey_challenges (
  challenge text primary key,
  officer_id uuid references officers,
  ip_address text not null,
  expires_at timestamptz not null
);
create index on passkey_challenges (ip_address);
create index on passkey_challenges (expires_at);

create table api_keys (
  id uuid primary key,
  name text not null,
  scope text not null check (scope in ('feed', 'backOffice')),
  key_hash text not null unique,
  stale_after_min integer,
  created_at timestamptz not null,
  last_request_at timestamptz,
  revoked_at timestamptz
);
`;
