import type {Zone} from '@curbmark/domain/reference';
import memoize from 'lodash/memoize';
import {getCellText, normalizeName, type Cell} from '../files/cells';
import {Problem} from '../problems';

export type ZoneName = Pick<Zone, 'id' | 'name'>;

/** Tried in order, and only on text that is not a zone's name, since a name may contain one. */
const LIST_SEPARATORS = [/[;|\n]/, /,/, /[/+&]| and | y /i];
const ALL_ZONES = /^(all(zones)?|todas)$/;

/** Reads a list of zone names as sorted zone IDs. */
export function createZoneReader(zones: ZoneName[]): (cell: Cell) => string[] | Problem {
  const findZones = memoize((text: string): ZoneName[] => {
    const exactMatches = zones.filter(({id, name}) => name === text || id === text);
    const normalizedText = normalizeName(text);
    return exactMatches.length > 0
      ? exactMatches
      : zones.filter(({name}) => normalizeName(name) === normalizedText);
  });

  function resolveNames(
    text: string,
    [separator, ...laterSeparators]: RegExp[],
  ): (string | Problem)[] {
    const [zone, otherZone] = findZones(text);
    if (zone) {
      return [otherZone ? new Problem('ambiguousZone', {value: text}) : zone.id];
    }
    if (ALL_ZONES.test(normalizeName(text))) {
      return zones.map(({id}) => id);
    }
    if (!separator) {
      return [new Problem('unknownZone', {value: text})];
    }
    return text
      .split(separator)
      .map(name => name.trim())
      .filter(Boolean)
      .flatMap(name => resolveNames(name, laterSeparators));
  }

  const readZoneText = memoize((text: string): string[] | Problem => {
    const results = resolveNames(text, LIST_SEPARATORS);
    if (results.length === 0) {
      return new Problem('unknownZone');
    }
    const zoneIds = results.filter(result => typeof result === 'string');
    return results.find(result => result instanceof Problem) ?? [...new Set(zoneIds)].sort();
  });
  return cell => readZoneText(getCellText(cell));
}
