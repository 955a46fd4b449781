import {readConfig} from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://curbmark:secret@db.example.org/curbmark',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'parking@example.org',
  PUBLIC_URL: 'https://parking.example.org',
};

it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', name => {
  expect(() => readConfig({...ENVIRONMENT, [name]: ''})).toThrow(`${name} is not set`);
});

it.each([...Object.keys(ENVIRONMENT), 'PORT', 'TRUST_PROXY', 'ANDROID_CERT_FINGERPRINTS'])(
  'names %s when it is invalid',
  name => {
    expect(() => readConfig({...ENVIRONMENT, [name]: 'invalid'})).toThrow(`${name} is invalid`);
  },
);

it('reads TRUST_PROXY as a list of addresses', () => {
  const config = readConfig({...ENVIRONMENT, TRUST_PROXY: '127.0.0.1, 192.0.2.0/24'});

  expect(config.TRUST_PROXY).toEqual(['127.0.0.1', '192.0.2.0/24']);
});
