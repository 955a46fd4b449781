export const ENTRY_STATEMENTS = [
  `create index passes_code on passes ((data ->> 'code') collate nocase)`,
  `create index passes_remaining on passes (data ->> 'eventId')
    where data ->> 'usedAt' is null and data ->> 'revokedAt' is null`,

  `create table localScans (
    sequence integer primary key,
    id text not null unique,
    eventId text not null,
    code text not null collate nocase,
    usedAt text not null,
    result text not null,
    verdict text not null,
    version integer
  )`,
  `create index localScans_admissions on localScans (code, result)`,
  `create index localScans_eventId on localScans (eventId)`,
  `create index localScans_version on localScans (eventId, version, result, usedAt)`,
];
