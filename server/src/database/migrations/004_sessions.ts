export const SESSIONS_SQL = `
create table sessions (
  id uuid primary key default gen_random_uuid(),
  feed_id uuid not null references api_keys,
  external_id text not null,
  plate text,
  state text,
  is_state_assumed boolean not null,
  space_number text,
  zone_id uuid,
  zone_code text not null,
  source text not null,
  start_at timestamptz not null,
  end_at timestamptz,
  cancelled boolean not null,
  unique (feed_id, external_id)
);
create index on sessions (plate);
call enable_versioning('sessions');
`;
