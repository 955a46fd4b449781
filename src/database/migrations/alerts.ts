export const ALERT_STATEMENTS = [
  `create table alerts (
    id text primary key,
    shiftId text not null,
    plate text not null,
    state text not null,
    cause text not null,
    createdAt text not null,
    cachedAt text not null,
    read integer not null,
    isWithdrawn integer not null
  )`,
  `create index alerts_shiftId on alerts (shiftId, plate, state)`,
];
