import {VALIDATION_MESSAGES} from '@curbmark/domain/fields';
import * as en from './en';
import * as es from './es';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(messages) {
  return flattenMessages(messages)
    .flatMap(([key, text]) =>
      (text.match(/{{.+?}}/g) ?? []).map(placeholder => `${key} ${placeholder}`),
    )
    .sort();
}

it('has the same keys in Spanish and English', () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

it('has the same placeholders in Spanish and English', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

it('translates every validation code', () => {
  expect(Object.keys(en.validation)).toEqual(
    expect.arrayContaining(Object.keys(VALIDATION_MESSAGES)),
  );
});
