export const CHALK_STATEMENTS = [
  `create table localChalkMarks (
    id text primary key,
    data text not null,
    shiftId text,
    plate text as (data ->> 'plate') stored,
    zoneId text as (data ->> 'zoneId') stored,
    markedAt text as (data ->> 'markedAt') stored
  )`,
];
