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
create index on passes (lower(code collate "C"));
call enable_versioning('passes');
call enable_tombstones('passes', 'passes');

-- admitted_pass_id has no foreign key, so that deleting a pass keeps its conflicts.
create table pass_scans (
  id uuid primary key,
  code text not null,
  event_id uuid references events on delete cascade,
  device_id text not null,
  used_at timestamptz not null,
  uploaded_by_id uuid not null references officers,
  received_at timestamptz not null,
  date date not null,
  result text not null check (result in ('admit', 'alreadyUsed', 'invalid')),
  is_local_result boolean not null,
  admitted_pass_id uuid,
  response jsonb not null,
  undone_at timestamptz,
  undone_by_id uuid references officers
);
create index on pass_scans (event_id);
create index on pass_scans (admitted_pass_id);

create table gate_counts (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  device_id text not null,
  date date not null,
  admit_count integer not null,
  already_used_count integer not null,
  invalid_count integer not null,
  unique (event_id, device_id, date)
);
call enable_versioning('gate_counts');
`;
