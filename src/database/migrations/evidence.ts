export const EVIDENCE_STATEMENTS = [
  `create table drafts (
    id text primary key,
    officerId text not null,
    data text not null,
    updatedAt text not null
  )`,

  `create table localReports (
    id text primary key,
    data text not null,
    shiftId text,
    plate text as (data ->> 'plate')
  )`,
  `create index localReports_plate on localReports (plate)`,
];
