export const PHOTOS_SQL = `
create table photos (
  id uuid primary key,
  content bytea not null,
  content_type text not null,
  device_id text not null references devices,
  uploaded_by_id uuid not null references officers,
  received_at timestamptz not null
);
-- Images are already compressed, so PostgreSQL need not try.
alter table photos alter column content set storage external;
`;
