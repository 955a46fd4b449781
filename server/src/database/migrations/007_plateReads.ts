export const PLATE_READS_SQL = `
create table plate_reads (
  id uuid primary key,
  raw_text text not null,
  confidence double precision not null,
  confirmed_plate text not null,
  state text,
  read_at timestamptz not null,
  officer_id uuid not null references officers,
  device_id text not null references devices,
  uploaded_by_id uuid not null references officers,
  received_at timestamptz not null
);
create index on plate_reads (read_at);
`;
