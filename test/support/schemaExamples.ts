import cloneDeep from 'lodash/cloneDeep';
import mapValues from 'lodash/mapValues';
import set from 'lodash/set';
import {SUPERVISOR} from '../../dev/seed/testLogins';

/** Every UUID in an example. As an `officerId` it names the caller. */
export const EXAMPLE_ID = SUPERVISOR.id;

const STRINGS_BY_FORMAT = {
  uuid: EXAMPLE_ID,
  email: 'new@example.org',
  date: '2027-01-08',
  'date-time': '2027-01-08T21:30:00Z',
};

const STRINGS_BY_NAME = [
  [/state$/i, 'CA'],
  [/amount/i, '35.00'],
  [/currency/, 'USD'],
  [/timeZone/, 'UTC'],
  [/url/i, 'https://example.org'],
  [/^(cursor|since)$/, undefined],
];

const MALFORMED_VALUES = [
  'a\0b',
  '\ud800',
  '',
  'x'.repeat(5000),
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-14:00',
  '9999-12-31',
  '99999999999999999999',
  -1,
  2 ** 31,
  1e308,
  0.5,
  null,
  [],
  {},
];

/** Builds a plausible value for a JSON Schema, with every optional property. */
export function buildExample(schema, name = '') {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return buildExample(alternatives[0], name);
  }
  switch ([schema.type].flat()[0]) {
    case 'object':
      return mapValues(schema.properties, (property, key) => buildExample(property, key));
    case 'array':
      return [buildExample(schema.items ?? {}, name)];
    case 'string': {
      const [, text] = STRINGS_BY_NAME.find(([pattern]) => pattern.test(name)) ?? [name, '234567'];
      return schema.const ?? schema.enum?.[0] ?? STRINGS_BY_FORMAT[schema.format] ?? text;
    }
    case 'boolean':
      return true;
    default:
      return 1;
  }
}

function listPaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

/** Lists copies of `example` in which one value is malformed. */
export function listMalformedVariants(example) {
  return listPaths(example).flatMap(path =>
    MALFORMED_VALUES.map(value => ({
      change: `${path.join('.')} = ${JSON.stringify(value).slice(0, 30)}`,
      value: set(cloneDeep(example), path, value),
    })),
  );
}
