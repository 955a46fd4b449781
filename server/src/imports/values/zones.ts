import type {Zone} from '@curbmark/domain/reference';
import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import {getCellText, type Cell} from '../files/cells';
import {Problem} from '../problems';

export type ZoneName = Pick<Zone, 'id' | 'name'>;

/** Tried in order, and only on text that is not a zone's name, since a name may contain one. */
const LIST_SEPARATORS = [/[;|\n]/, /,/, /[/+&]| and | y /i];
const ALL_ZONES = /^(all( zones)?|todas( las zonas)?)$/;

/** Keeps punctuation, so that the list "1, 2" differs from the name "12". */
function normalizeZoneName(name: string): string {
  return deburr(name).toLowerCase().replace(/\s+/g, ' ').replace(/’/g, "'").replace(/[–—]/g, '-');
}

/** Reads a list of zone names as sorted zone IDs. */
export function createZoneReader(zones: ZoneName[]): (cell: Cell) => string[] | Problem {
  const zonesByName = new Map(Object.entries(groupBy(zones, ({name}) => normalizeZoneName(name))));

  function resolveNames(
    text: string,
    [separator, ...laterSeparators]: RegExp[],
  ): (string | Problem)[] {
    const [zone, otherZone] = zonesByName.get(normalizeZoneName(text)) ?? [];
    if (zone) {
      return [otherZone ? new Problem('ambiguousZone', {value: text}) : zone.id];
    }
    if (ALL_ZONES.test(normalizeZoneName(text))) {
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
