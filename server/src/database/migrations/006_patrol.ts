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
