import {createAmountReader} from './numbers';

function readFirstAmount(...texts) {
  return createAmountReader(texts)(texts[0]);
}

it.each([
  ['35', '35.00'],
  ['35.5', '35.50'],
  ['.50', '0.50'],
  ['35,00', '35.00'],
  ['$1,035.00', '1035.00'],
  ['$ 1,035', '1035.00'],
  ['1.035,50 €', '1035.50'],
  ['1\u202f035,50', '1035.50'],
  ['$ -', '0.00'],
  ['USD 35', '35.00'],
  ['CA$35', '35.00'],
  ['35.0000', '35.00'],
  ['1.2E+2', '120.00'],
  ['999,999.99', '999999.99'],
])('reads "%s" as %s', (text, amount) => {
  expect(readFirstAmount(text)).toBe(amount);
});

it.each(['-35', '(35.00)', '35-65', 'about 35', '1,2,3', '$', '0x10', '12.3456', '0.125'])(
  'refuses "%s"',
  text => {
    expect(readFirstAmount(text)).toMatchObject({code: 'invalidAmount'});
  },
);

it.each([
  ['1,200', '35.50'],
  ['1,200', '35'],
  ['1.200', '35,50'],
])('reads "%s" as thousands beside "%s"', (text, otherText) => {
  expect(readFirstAmount(text, otherText)).toBe('1200.00');
});

it.each([[['1,200']], [['1.200', '35']], [['1,200', '35.50', '35,50']]])(
  'finds the first of %j ambiguous',
  texts => {
    expect(readFirstAmount(...texts)).toMatchObject({code: 'ambiguousNumber'});
  },
);
