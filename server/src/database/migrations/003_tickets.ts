export const TICKETS_SQL = `
create table shifts (
  id uuid primary key,
  officer_id uuid not null references officers,
  device_id text not null,
  zone_id uuid not null,
  sync_mode text not null,
  started_at timestamptz not null,
  ended_at timestamptz,
  uploaded_by_id uuid not null references officers,
  received_at timestamptz not null
);

-- A ticket has no foreign key to its code, zone, shift, chalk mark or photos: it may arrive before
-- them or outlive them.
create table tickets (
  id uuid primary key,
  number text not null,
  plate text not null,
  state text not null,
  make text,
  colour text,
  vin text,
  registration_expiry text,
  body_type text,
  plate_type text,
  space_number text,
  violation_code_id uuid not null,
  violation_code text not null,
  violation_description text not null,
  fine_amount numeric(8, 2) not null,
  paid_amount numeric(12, 2) not null default 0,
  balance numeric(12, 2) not null generated always as
    (case when status = 'voided' then 0 else fine_amount end - paid_amount) stored,
  due_date date,
  zone_id uuid not null,
  location_text text not null,
  lat double precision,
  lng double precision,
  notes text,
  photo_ids uuid[] not null,
  chalk_mark_id uuid,
  chalk_evidence jsonb,
  plate_check jsonb,
  officer_id uuid not null references officers,
  shift_id uuid not null,
  issued_at timestamptz not null,
  status text not null check (status in ('issued', 'voided')),
  void_reason text,
  print_count integer not null,
  review_flags text[] not null default '{}',
  upheld_at timestamptz,
  device_id text not null references devices,
  uploaded_by_id uuid not null references officers,
  received_at timestamptz not null
);
-- text_pattern_ops serves prefix searches under any collation.
create index on tickets (number text_pattern_ops);
create index on tickets (plate text_pattern_ops, state);
create index on tickets (issued_at, id);
-- Columns after issued_at let a combination of filters skip rows without reading the table.
create index on tickets (officer_id, issued_at, zone_id);
create index on tickets (zone_id, issued_at);
create index on tickets (issued_at) where review_flags <> '{}';
create index on tickets (issued_at, officer_id, zone_id) where status = 'voided';
create index on tickets (issued_at, due_date) where balance > 0;
call enable_versioning('tickets');

create table ticket_history (
  id uuid primary key,
  ticket_id uuid not null references tickets,
  action text not null,
  reason text,
  cleared_flags text[] not null default '{}',
  actor_id uuid not null,
  actor_name text not null,
  created_at timestamptz not null
);
create index on ticket_history (ticket_id);

create table payments (
  id uuid primary key,
  ticket_id uuid not null references tickets,
  amount numeric(8, 2) not null,
  method text not null,
  paid_at timestamptz not null,
  note text,
  reversed_payment_id uuid unique references payments,
  actor_id uuid not null,
  actor_name text not null,
  created_at timestamptz not null,
  check ((amount < 0) = (reversed_payment_id is not null))
);
create index on payments (ticket_id);
call enable_versioning('payments');

create function reject_payment_change() returns trigger language plpgsql as $$
begin
  raise 'payments is append-only; insert a reversal instead of running %', tg_op;
end $$;
create trigger append_only before update or delete on payments
  for each statement execute function reject_payment_change();

-- The last name of every zone, kept for the tickets of zones that have been deleted.
create table zone_names (id uuid primary key, name text not null);

create function save_zone_name() returns trigger language plpgsql as $$
begin
  insert into zone_names values (new.id, new.name)
    on conflict (id) do update set name = excluded.name;
  return null;
end $$;
create trigger save_name after insert or update of name on zones
  for each row execute function save_zone_name();
`;
