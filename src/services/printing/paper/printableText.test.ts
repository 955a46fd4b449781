import {makePrintable} from './printableText';

it.each([
  ['keeps Windows-1252 characters', 'Peña § 22500 – “€5”', 'Peña § 22500 – “€5”'],
  ['composes a letter and its combining accent', 'cafe\u0301', 'café'],
  ['reduces other Latin letters to their base', 'Nguyễn Łukasz', 'Nguyen Lukasz'],
  ['replaces each unprintable character with one question mark', '←🚗車', '???'],
  ['removes control and formatting characters', 'a\x1b\x1d\x10\x7f\x9d\u200b\u202eb', 'ab'],
  ['turns tabs and special spaces into one space', '1:30\u202fPM\t \u00a0x', '1:30 PM x'],
])('%s', (_name, text, expected) => {
  expect(makePrintable(text)).toBe(expected);
});
