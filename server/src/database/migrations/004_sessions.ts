export const SESSIONS_SQL = `
create table sessions (
  id uuid primary key default gen_random_uuid(),
  feed_id uuid not null references api_keys,
  external_id text not null,
  revision bigint not null default 0,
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
create index on sessions (space_number, end_at) where plate is null;
create index on sessions (zone_code);
create index on sessions (feed_id) where zone_id is null;
create index on sessions (end_at);
call enable_versioning('sessions');

create index on tickets (space_number, issued_at) where space_number is not null;

-- Each ticket with the sessions that were active for its vehicle or its space when it was issued.
create view covering_sessions as
select ticket_id, id as session_id, feed_id, external_id
from (
  select tickets.id as ticket_id, tickets.issued_at, sessions.*
  from tickets join sessions on sessions.plate = tickets.plate
    and (sessions.state = tickets.state or sessions.is_state_assumed)
  union all
  select tickets.id, tickets.issued_at, sessions.*
  from tickets join sessions on sessions.plate is null
    and sessions.space_number = tickets.space_number and sessions.zone_id = tickets.zone_id
) as matches
where not cancelled
  and start_at <= issued_at and issued_at < coalesce(end_at, start_at + interval '24 hours');

-- The sessions for which a ticket has been flagged. Each flags it once, so that a repeated or
-- extended session cannot reopen a ticket that a supervisor has upheld.
create table paid_flag_causes (
  feed_id uuid not null,
  external_id text not null,
  ticket_id uuid not null references tickets,
  primary key (feed_id, external_id, ticket_id)
);
create index on paid_flag_causes (ticket_id);

create procedure update_paid_flag(checked_ticket_id uuid) language plpgsql as $$
begin
  insert into paid_flag_causes (feed_id, external_id, ticket_id)
  select feed_id, external_id, ticket_id
  from covering_sessions join tickets on tickets.id = ticket_id
  where ticket_id = checked_ticket_id
    and status = 'issued' and plate_check ->> 'verdict' is distinct from 'legal'
  on conflict do nothing;
  if found then
    update tickets set review_flags = array_append(review_flags, 'paidAtIssueTime')
    where id = checked_ticket_id and 'paidAtIssueTime' <> all(review_flags);
  end if;

  -- A cancellation or an early stop that arrives late withdraws its cause.
  delete from paid_flag_causes as causes using sessions
  where causes.ticket_id = checked_ticket_id
    and (sessions.feed_id, sessions.external_id) = (causes.feed_id, causes.external_id)
    and sessions.id not in
      (select session_id from covering_sessions where ticket_id = checked_ticket_id);
  if found and not exists (select from paid_flag_causes where ticket_id = checked_ticket_id) then
    update tickets set review_flags = array_remove(review_flags, 'paidAtIssueTime')
    where id = checked_ticket_id;
  end if;
end $$;

create procedure update_paid_flags(changed_session_ids uuid[]) language plpgsql as $$
declare
  affected_ticket_id uuid;
begin
  for affected_ticket_id in
    select ticket_id from covering_sessions where session_id = any(changed_session_ids)
    union
    select ticket_id from paid_flag_causes join sessions using (feed_id, external_id)
    where sessions.id = any(changed_session_ids)
  loop
    call update_paid_flag(affected_ticket_id);
  end loop;
end $$;

-- When several zones list a code, the one saved last applies.
create function find_zone_id(feed_code text) returns uuid language sql stable as
  'select id from zones where feed_code = any(feed_codes) order by version desc limit 1';

create function resolve_session_zones() returns trigger language plpgsql as $$
declare
  changed_session_ids uuid[];
begin
  with codes as materialized (
    select distinct code, find_zone_id(code) as zone_id
    from unnest(old.feed_codes || new.feed_codes) as code
  ), changed_sessions as (
    update sessions set zone_id = codes.zone_id from codes
    where zone_code = code and sessions.zone_id is distinct from codes.zone_id
    returning id, plate
  )
  select array_agg(id) into changed_session_ids from changed_sessions where plate is null;
  call update_paid_flags(changed_session_ids);
  return null;
end $$;

create trigger resolve_session_zones after insert or update or delete on zones
  for each row execute function resolve_session_zones();

create function update_assumed_states() returns trigger language plpgsql as $$
begin
  update sessions set state = new.default_state where is_state_assumed;
  return null;
end $$;

create trigger update_assumed_states after update on settings
  for each row when (old.default_state is distinct from new.default_state)
  execute function update_assumed_states();
`;
