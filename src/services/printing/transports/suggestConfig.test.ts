import {suggestConfig} from './suggestConfig';

const ADDRESS = 'AC:3F:A4:5E:21:07';

it.each([
  ['InnerPrinter', ADDRESS],
  ['IposPrinter', ADDRESS],
  ['BlueToothPrinter', ADDRESS],
  ['Virtual printer', '00:11:22:33:44:55'],
])('takes %s at %s for a built-in printer', (name, address) => {
  expect(suggestConfig({name, address}).isBuiltIn).toBe(true);
});

it.each([
  ['Zebra ZQ520', 'zpl', 832],
  ['ZQ511-Unit 4', 'zpl', 576],
  ['iMZ220', 'zpl', 384],
  ['TM-P80II_0042', 'escpos', 576],
  ['MTP-II', 'escpos', 384],
])('suggests a format for %s', (name, language, widthDots) => {
  expect(suggestConfig({name, address: ADDRESS})).toMatchObject({language, widthDots});
});
