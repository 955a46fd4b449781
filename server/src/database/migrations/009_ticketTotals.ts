export const TICKET_TOTALS_SQL = `
-- Running totals of the tickets that are not voided, so that a summary reads a few rows per day.
-- Periods are in UTC and survive a change of time zone: a quarter of an hour for the dimension
-- 'time', because every local day starts on one, and a day for 'officer' and 'violation'.
create table ticket_totals (
  dimension text not null,
  period_start timestamptz not null,
  key text not null,
  ticket_count integer not null,
  fine_amount numeric(16, 2) not null,
  paid_amount numeric(16, 2) not null,
  primary key (dimension, period_start, key)
);

create function update_ticket_totals() returns trigger language plpgsql as $$
declare
  -- The first argument is a transition table; the second is 1 to add it or -1 to subtract it.
  upsert_template constant text := $template$
    insert into ticket_totals as totals
    select dimension, date_bin(period, issued_at, 'epoch'), key,
      %2$s * count(*), %2$s * sum(fine_amount), %2$s * sum(paid_amount)
    from %1$I, lateral (values
      ('time', interval '15 minutes', ''),
      ('officer', interval '1 day', officer_id::text),
      ('violation', interval '1 day', violation_code)
    ) as dimensions (dimension, period, key)
    where status = 'issued'
    group by 1, 2, 3
    on conflict (dimension, period_start, key) do update set
      ticket_count = totals.ticket_count + excluded.ticket_count,
      fine_amount = totals.fine_amount + excluded.fine_amount,
      paid_amount = totals.paid_amount + excluded.paid_amount
  $template$;
begin
  if tg_op <> 'INSERT' then
    execute format(upsert_template, 'old_tickets', -1);
  end if;
  if tg_op <> 'DELETE' then
    execute format(upsert_template, 'new_tickets', 1);
  end if;
  return null;
end $$;

create trigger totals_after_insert after insert on tickets
  referencing new table as new_tickets
  for each statement execute function update_ticket_totals();
create trigger totals_after_update after update on tickets
  referencing old table as old_tickets new table as new_tickets
  for each statement execute function update_ticket_totals();
create trigger totals_after_delete after delete on tickets
  referencing old table as old_tickets
  for each statement execute function update_ticket_totals();
`;
