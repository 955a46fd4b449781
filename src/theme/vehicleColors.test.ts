import {findSwatchColor} from './vehicleColors';

it.each([
  ['Dark BLUE', 'blue'],
  ['Marrón', 'brown'],
  ['White/black', 'white'],
])('gives "%s" the swatch for %s', (text, colourName) => {
  expect(findSwatchColor(text)).toMatch(findSwatchColor(colourName));
});

it('does not match a colour inside another word', () => {
  expect(findSwatchColor('Titanium')).toBeUndefined();
});
