import { expect, test } from 'vitest';
import { EnvironmentError, parseEnvironment } from '../../production/environment.ts';
import { requireWebApp } from '../../production/start-process.ts';

const variables = {
  DATABASE_URL: 'postgres://127.0.0.1/kennel',
  SECRET: 's'.repeat(32),
  CONTACT_EMAIL: 'contact@example.org',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Kennel Log <log@example.org>',
  MEDIA_DIRECTORY: 'media',
};

test('every missing setting is named', () => {
  const expectedLines = Object.keys(variables).map((name) => `${name} is not set.`);

  expect(() => parseEnvironment({})).toThrow(new EnvironmentError(expectedLines.join('\n')));
});

test('an empty setting counts as missing', () => {
  expect(() => parseEnvironment({ ...variables, SECRET: '' })).toThrow('SECRET is not set.');
});

test('an invalid setting is named without its value', () => {
  expect(() => parseEnvironment({ ...variables, SECRET: 'too-short' })).toThrow(
    new EnvironmentError('SECRET must be at least 32 characters.'),
  );
});

test('a bucket replaces the media directory and needs its credentials', () => {
  const s3Variables = {
    ...variables,
    MEDIA_DIRECTORY: undefined,
    S3_BUCKET_URL: 'http://127.0.0.1/bucket',
    S3_REGION: 'fr-par',
  };

  expect(() => parseEnvironment(s3Variables)).toThrow(
    new EnvironmentError('S3_ACCESS_KEY_ID is not set.\nS3_SECRET_ACCESS_KEY is not set.'),
  );
});

test('by default one process does everything and trusts no proxy', () => {
  expect(parseEnvironment(variables)).toMatchObject({
    ROLE: 'all',
    PORT: 3000,
    TRUSTED_PROXY_COUNT: 0,
  });
});

test('a missing browser app is reported with the command that builds it', () => {
  expect(() => requireWebApp(import.meta.dirname)).toThrow(
    `${import.meta.dirname}/index.html does not exist. Run "npm run build"`,
  );
});
