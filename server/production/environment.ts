import { type } from 'arktype';

const countSchema = type('string.integer.parse').to('number >= 0');
const positiveSchema = type('string.numeric.parse').to('number > 0');

const environmentSchema = type({
  DATABASE_URL: /^postgres(ql)?:\/\//,
  SECRET: 'string >= 32',
  CONTACT_EMAIL: 'string.email',
  SMTP_URL: /^smtps?:\/\//,
  MAIL_FROM: 'string',
  'MEDIA_QUOTA_GB?': positiveSchema,
  WEB_DIRECTORY: "string = 'app/dist'",
  'HOST?': 'string',
  PORT: countSchema.to('number <= 65535').default('3000'),
  ROLE: "'all' | 'api' | 'worker' = 'all'",
  TRUSTED_PROXY_COUNT: countSchema.default('0'),
  AUTH_REQUESTS_PER_HOUR: positiveSchema.default('300'),
  // The job worker holds five connections for as long as it runs.
  DATABASE_POOL_SIZE: countSchema.to('number >= 8').default('20'),
  JOB_TIMEOUT_SECONDS: positiveSchema.default('300'),
  OPEN_METEO_URL: type('string.url').default('https://api.open-meteo.com'),
  'OPEN_METEO_API_KEY?': 'string',
  'EXPO_ACCESS_TOKEN?': 'string',
  'EXPO_PUSH_URL?': 'string.url',
  LOG_LEVEL: "'error' | 'warn' | 'info' = 'info'",
});

const diskSchema = type({ MEDIA_DIRECTORY: 'string' });
const s3Schema = type({
  S3_BUCKET_URL: 'string.url',
  S3_REGION: 'string',
  S3_ACCESS_KEY_ID: 'string',
  S3_SECRET_ACCESS_KEY: 'string',
});

export type Environment = typeof environmentSchema.infer &
  (typeof diskSchema.infer | typeof s3Schema.infer);

/** Its message has one line per missing or invalid setting, and quotes no value. */
export class EnvironmentError extends Error {}

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const input = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const schema = input.S3_BUCKET_URL
    ? environmentSchema.merge(s3Schema)
    : environmentSchema.merge(diskSchema);
  const result = schema(input);
  if (!(result instanceof type.errors)) return result;

  const problems = [...result].map(({ code, propString, expected }) =>
    code === 'required' ? `${propString} is not set.` : `${propString} must be ${expected}.`,
  );
  throw new EnvironmentError(problems.join('\n'));
}
