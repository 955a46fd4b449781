export const PATROL_SQL = `
create table chalk_marks (
  id uuid primary key,
  plate text not null,
  state text,
  zone_id uuid not null,
  front_pos integer not null,
  rear_pos integer not null,
  lat double precision,
  lng double precision,
  location_text text,
  marked_at timestamptz not null,
  cleared_at timestamptz,
  officer_id uuid not null references officers,
  device_id text not null references devices,
  uploaded_by_id uuid not null references officers,
  received_at timestamptz not null
);
create index on chalk_marks (plate);
call enable_versioning('chalk_marks');

-- A longer time limit brings back marks that phones have pruned, so they get a new version. A mark
-- lasts 36 hours at most: the longest limit plus 12 hours.
create function resend_chalk_marks() returns trigger language plpgsql as $$
begin
  if new.time_limit_min > coalesce(old.time_limit_min, 0) then
    update chalk_marks set version = version
    where zone_id = new.id and marked_at >=
      (select max(marked_at) - interval '36 hours' from chalk_marks where zone_id = new.id);
  end if;
  return null;
end $$;

create trigger resend_chalk_marks after insert or update on zones
  for each row execute function resend_chalk_marks();

create table reports (
  id uuid primary key,
  plate text not null,
  state text not null,
  action text not null check (action in ('boot', 'tow')),
  tow_company text,
  notes text,
  photo_id uuid,
  lat double precision,
  lng double precision,
  location_text text,
  reported_at timestamptz not null,
  released_by_id uuid references officers,
  released_at timestamptz,
  officer_id uuid not null references officers,
  device_id text not null references devices,
  uploaded_by_id uuid not null references officers,
  received_at timestamptz not null
);
create index on reports (plate, state);
create index on reports (reported_at, id);
call enable_versioning('reports');
`;
