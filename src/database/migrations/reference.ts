/**
 * A downloaded record is stored whole in `data`. Each of `indexedFields` becomes a generated,
 * indexed column.
 */
function createReferenceTable(name: string, indexedFields: string[] = []): string[] {
  const columns = [
    'id text primary key',
    'data text not null',
    'generation integer not null',
    ...indexedFields.map(field => `${field} text as (data ->> '${field}')`),
  ];
  return [
    `create table ${name} (${columns.join(', ')})`,
    ...indexedFields.map(field => `create index ${name}_${field} on ${name} (${field})`),
  ];
}

export const REFERENCE_STATEMENTS = [
  ...createReferenceTable('violationCodes'),
  ...createReferenceTable('zones'),
  ...createReferenceTable('permits', ['plate']),
  ...createReferenceTable('scofflawEntries', ['plate']),
  ...createReferenceTable('events'),
  ...createReferenceTable('passes'),
  ...createReferenceTable('gateCounts', ['eventId']),
  ...createReferenceTable('sessions', ['plate', 'spaceNumber', 'endAt']),
  `create index sessions_running on sessions (endAt, data ->> 'startAt') where endAt is null`,
  ...createReferenceTable('chalkMarks', ['plate', 'zoneId', 'markedAt']),
  ...createReferenceTable('tickets', ['plate', 'issuedAt']),
  ...createReferenceTable('reports', ['plate', 'reportedAt']),
];
