import {rawTimeZones, type RawTimeZone} from '@vvo/tzdb';
import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';

/** The countries whose plates the app knows. Their zones are listed first. */
const FIRST_COUNTRY_CODES = ['US', 'CA', 'MX'];

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/_/g, ' ').trim();
}

/** `name` may be an alias, such as US/Pacific. */
export function findTimeZone(name: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find(timeZone => timeZone.name === name) ??
    rawTimeZones.find(timeZone => timeZone.group.includes(name))
  );
}

export function searchTimeZones(searchText: string): RawTimeZone[] {
  const matches = rawTimeZones.filter(({alternativeName, countryName, mainCities, group}) =>
    normalizeText([alternativeName, countryName, ...mainCities, ...group].join()).includes(
      normalizeText(searchText),
    ),
  );
  return sortBy(
    matches,
    FIRST_COUNTRY_CODES.map(code => (timeZone: RawTimeZone) => timeZone.countryCode !== code),
  );
}
