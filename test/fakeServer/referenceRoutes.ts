import {REFERENCE_RESOURCES} from '@curbmark/domain/reference';
import {getVisibleLists, REFERENCE_LIST_NAMES} from '@curbmark/domain/referencePage';
import {SETTINGS, VIOLATION_CODES, ZONES} from '../../dev/seed/town';

/** Returns a function that lists a resource's records. */
export function registerReferenceRoutes(server, {clock}) {
  /** The last change of each record, by ID. A change without `record` is a deletion. */
  const changes = new Map();
  let newestVersion = 0;

  function recordChange(resource, id, record) {
    changes.set(id, {
      resource,
      id,
      record,
      listName: REFERENCE_RESOURCES[resource],
      version: ++newestVersion,
    });
    return record;
  }

  ZONES.forEach(zone => recordChange('zones', zone.id, zone));
  VIOLATION_CODES.forEach(code => recordChange('violation-codes', code.id, code));

  server.put('/reference/:resource/:id', ({params: {resource, id}, body}) =>
    recordChange(resource, id, {...body, id}),
  );

  server.delete('/reference/:resource/:id', ({params}, reply) => {
    recordChange(params.resource, params.id);
    reply.status(204).send();
  });

  server.get('/reference', ({query, officer}) => {
    const newChanges = [...changes.values()].filter(
      ({version, listName}) =>
        version > Number(query.since ?? 0) && getVisibleLists(officer.role).includes(listName),
    );
    const listRecords = name =>
      newChanges
        .filter(({listName, record}) => listName === name && record)
        .map(({record}) => record);
    return {
      ...Object.fromEntries(REFERENCE_LIST_NAMES.map(name => [name, listRecords(name)])),
      deletedRecords: newChanges
        .filter(({record}) => !record)
        .map(({resource, id}) => ({resource, id})),
      cursor: String(newestVersion),
      hasMore: false,
      resetRequired: false,
      serverTime: clock.getCurrentTime(),
      settings: SETTINGS,
      staleFeeds: [],
    };
  });

  return name =>
    [...changes.values()]
      .filter(({resource, record}) => resource === name && record)
      .map(({record}) => record);
}
