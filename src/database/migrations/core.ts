export const CORE_STATEMENTS = [
  `create table appState (key text primary key, value text not null)`,

  `create table outbox (
    id integer primary key autoincrement,
    kind text not null,
    recordId text not null,
    authorId text not null,
    label text not null,
    payload text not null,
    createdAt text not null,
    revision integer not null default 1,
    state text not null default 'pending',
    attemptCount integer not null default 0,
    nextAttemptAt text,
    errorCode text,
    errorMessage text,
    unique (recordId, kind)
  )`,

  `create table shifts (
    id text primary key,
    officerId text not null,
    deviceId text not null,
    zoneId text not null,
    syncMode text not null,
    startedAt text not null,
    endedAt text,
    currentZone text not null
  )`,
  `create unique index shifts_open on shifts (officerId) where endedAt is null`,

  `create table localTickets (
    id text primary key,
    data text not null,
    issueContext text not null,
    firstSyncedAt text,
    reviewFlags text not null default '[]',
    number text as (data ->> 'number') stored,
    plate text as (data ->> 'plate') stored,
    state text as (data ->> 'state'),
    officerId text as (data ->> 'officerId'),
    shiftId text as (data ->> 'shiftId'),
    issuedAt text as (data ->> 'issuedAt'),
    status text as (data ->> 'status') stored,
    fineAmount text as (data ->> 'fineAmount') stored,
    printCount integer as (data ->> 'printCount')
  )`,
  `create index localTickets_plate on localTickets (plate)`,
  `create index localTickets_shiftId on localTickets (shiftId, issuedAt)`,
  `create index localTickets_issuedAt on localTickets (issuedAt)`,

  `create table plateChecks (
    id integer primary key,
    shiftId text not null,
    plate text not null,
    state text not null,
    zoneId text not null,
    spaceNumber text,
    verdict text not null,
    isScofflaw integer not null,
    checkedAt text not null
  )`,
  `create index plateChecks_shiftId on plateChecks (shiftId, plate, state)`,
];
