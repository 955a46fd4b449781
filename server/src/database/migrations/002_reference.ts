export const REFERENCE_SQL = `
-- Versions follow commit order because every writer holds one lock from before its first nextval
-- until it commits. A sequence cache would hand out values in another order.
create sequence reference_version cache 1;

create function acquire_reference_lock() returns void language sql as
  'select pg_advisory_xact_lock(7301)';

create function begin_reference_write() returns trigger language plpgsql as $$
begin
  perform acquire_reference_lock();
  perform pg_notify('reference_changed', '');
  return null;
end $$;

create function set_reference_version() returns trigger language plpgsql as $$
begin
  new.version := nextval('reference_version');
  return new;
end $$;

create procedure enable_versioning(table_name regclass) language plpgsql as $$
begin
  execute format('alter table %s add column version bigint not null', table_name);
  execute format('create index on %s (version)', table_name);
  execute format('create trigger begin_write before insert or update or delete on %s
    for each statement execute function begin_reference_write()', table_name);
  execute format('create trigger set_version before insert or update on %s
    for each row execute function set_reference_version()', table_name);
end $$;

create table tombstones (
  resource text not null,
  id uuid not null,
  deleted_at timestamptz not null default now(),
  version bigint not null unique default nextval('reference_version'),
  primary key (resource, id)
);

-- A row and its tombstone never coexist, so a page can be applied in any order.
create function update_tombstone() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' then
    insert into tombstones (resource, id) values (tg_argv[0], old.id);
  else
    delete from tombstones where resource = tg_argv[0] and id = new.id;
  end if;
  return null;
end $$;

create procedure enable_tombstones(table_name regclass, resource text) language plpgsql as $$
begin
  execute format('create trigger update_tombstone after insert or delete on %s
    for each row execute function update_tombstone(%L)', table_name, resource);
end $$;

create table tombstone_retention (pruned_version bigint not null);
insert into tombstone_retention values (0);

create table settings (
  operator_name text not null default '',
  time_zone text,
  currency text not null default 'USD',
  default_state text,
  payment_due_days integer not null default 30,
  payment_url_template text,
  notice_text text not null default '',
  plate_read_retention_days integer not null default 30,
  session_retention_days integer not null default 30
);
create unique index settings_single_row on settings ((true));
insert into settings default values;
create trigger begin_write before update on settings
  for each statement execute function begin_reference_write();

create table violation_codes (
  id uuid primary key,
  code text not null,
  description text not null,
  fine_amount numeric(8, 2) not null,
  active boolean not null
);
create index on violation_codes (lower(code));
call enable_versioning('violation_codes');
call enable_tombstones('violation_codes', 'violation-codes');

create table zones (
  id uuid primary key,
  name text not null,
  time_limit_min integer not null check (time_limit_min between 1 and 1440),
  feed_codes text[] not null,
  grace_period_min integer not null
);
call enable_versioning('zones');
call enable_tombstones('zones', 'zones');

create table permits (
  id uuid primary key,
  plate text not null,
  state text not null,
  zone_ids uuid[] not null,
  valid_from date not null,
  valid_to date not null,
  type text not null
);
create index on permits (plate, state);
call enable_versioning('permits');
call enable_tombstones('permits', 'permits');

create table scofflaw_entries (
  id uuid primary key,
  plate text not null,
  state text not null,
  unpaid_count integer not null,
  amount_due numeric(8, 2) not null,
  boot_eligible boolean not null
);
create index on scofflaw_entries (plate, state);
call enable_versioning('scofflaw_entries');
call enable_tombstones('scofflaw_entries', 'scofflaw-entries');
`;
