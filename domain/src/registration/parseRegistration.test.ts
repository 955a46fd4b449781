import fc from 'fast-check';
import {
  CALIFORNIA_REGISTRATION,
  DRIVER_LICENCE,
  NEW_YORK_REGISTRATION,
} from '../../../dev/seed/sampleRegistrations';
import {parseRegistration} from './parseRegistration';

const VIN = '1HGCM82633A004352';
const CALIFORNIA_TEXT = CALIFORNIA_REGISTRATION.value;

function parseEditedText(pattern, replacement) {
  return parseRegistration(CALIFORNIA_TEXT.replace(pattern, replacement)).registration;
}

it('reads the vehicle, and nothing about the owner, from a standard registration', () => {
  expect(parseRegistration(CALIFORNIA_TEXT).registration).toEqual({
    plate: '3RTB516',
    state: 'CA',
    vin: '4T1BF1FK5CU123456',
    make: 'Toyota',
    colours: ['silver'],
    bodyCode: '4D',
    expiryDate: '2027-09-30',
  });
});

it('reads a New York registration', () => {
  expect(parseRegistration(NEW_YORK_REGISTRATION.value).registration).toEqual({
    plate: 'ABC1234',
    state: 'NY',
    vin: VIN,
    make: 'Honda',
    colours: ['blue'],
    bodyCode: '4DSD',
    plateTypeCode: 'PAS',
    expiryDate: '2027-04-04',
  });
});

it('reads a New York element that follows its subfile type directly', () => {
  const text = NEW_YORK_REGISTRATION.value.replace('ZV\nZVA2003\nZVBHONDA', 'ZVZVBACURA');

  expect(parseRegistration(text).registration.make).toBe('Acura');
});

it.each([
  ['636001', 'NY'],
  ['636036', 'NJ'],
  ['636015', 'TX'],
  ['999999', undefined],
])('maps the IIN %s to the state %s', (iin, expectedState) => {
  expect(parseEditedText('636014', iin).state).toBe(expectedState);
});

it.each([
  ['wrong offsets', 'RG00390062', 'RG99990001'],
  ['the file type ANSI', 'AAMVA', 'ANSI '],
  ['CRLF separators', /[\n\r]/g, '\r\n'],
  ['no record separator', '\x1e', ''],
  ['a spaced, lower-case plate', '3RTB516', ' 3rtb 516 '],
])('gives the same result with %s', (_description, pattern, replacement) => {
  expect(parseEditedText(pattern, replacement)).toEqual(
    parseRegistration(CALIFORNIA_TEXT).registration,
  );
});

it('ignores New York’s element IDs in another state', () => {
  expect(parseEditedText('VBDSIL', 'VBDSIL\nZVEBL').colours).toEqual(['silver']);
});

it('reads both colours of a two-tone vehicle', () => {
  expect(parseEditedText('SIL', 'BLK/WHI').colours).toEqual(['black', 'white']);
});

it('keeps an unknown make code', () => {
  expect(parseEditedText('TOYT', 'QQQQ').make).toBe('QQQQ');
});

it('leaves out an impossible expiry date', () => {
  expect(parseEditedText('20270930', '20270231').expiryDate).toBeUndefined();
});

it('leaves out a plate of more than 8 characters', () => {
  expect(parseEditedText('3RTB516', 'TEMPORARY1').plate).toBeUndefined();
});

it.each([VIN, `I${VIN}`, ` ${VIN.toLowerCase()}\r\n`])('reads the VIN label %j', text => {
  expect(parseRegistration(text)).toEqual({kind: 'registration', registration: {vin: VIN}});
});

it('accepts the check digit X', () => {
  expect(parseRegistration('1M8GDM9AXKP042788').kind).toBe('registration');
});

it('rejects a VIN label with a wrong check digit', () => {
  expect(parseRegistration('1HGCM82633A004353')).toEqual({kind: 'invalidVin'});
});

it.each([
  ['a driver licence', DRIVER_LICENCE.value],
  ['a URL', 'https://example.com/pay'],
  ['empty text', ''],
])('reports that %s is not a registration', (_description, text) => {
  expect(parseRegistration(text)).toEqual({kind: 'notRegistration'});
});

it('does not throw on a registration whose end is replaced by arbitrary text', () => {
  fc.assert(
    fc.property(fc.nat(CALIFORNIA_TEXT.length), fc.string({unit: 'binary'}), (length, suffix) => {
      expect(() => parseRegistration(CALIFORNIA_TEXT.slice(0, length) + suffix)).not.toThrow();
    }),
    {seed: 1},
  );
});
