import {fitFontSize} from './fitFontSize';

const PLATE = {fontSize: 20, fontScale: 1, characterCount: 8};

it('keeps the size of text that fits', () => {
  expect(fitFontSize({...PLATE, availableWidth: 200})).toBe(20);
});

it('reduces the size of text that is too wide', () => {
  expect(fitFontSize({...PLATE, availableWidth: 80})).toBe(16);
});

it('compensates for the system font scale', () => {
  expect(fitFontSize({...PLATE, fontScale: 2, availableWidth: 80})).toBe(8);
});

it('stops at a legible size', () => {
  expect(fitFontSize({...PLATE, characterCount: 100, availableWidth: 80})).toBe(13);
});
