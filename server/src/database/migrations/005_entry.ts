export const ENTRY_SQL = `
create table events (
  id uuid primary key,
  name text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null
);
call enable_versioning('events');
call enable_tombstones('events', 'events');

create table passes (
  id uuid primary key,
  code text not null,
  event_id uuid not null references events on delete cascade,
  revoked_at timestamptz,
  used_at timestamptz,
  used_by_device_id text,
  status text not null generated always as
    (case when used_at is null then 'unused' else 'used' end) stored,
  unique (code, event_id)
);
create index on passes (event_id);
call enable_versioning('passes');
call enable_tombstones('passes', 'passes');
`;
