import {z} from 'zod';

const commaSeparatedListSchema = z.string().transform(value =>
  value
    .split(',')
    .map(item => item.trim())
    .filter(Boolean),
);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL'}),
  MAIL_FROM: z.string().includes('@', {error: 'expected an e-mail address'}),
  PUBLIC_URL: z.url({protocol: /^https?$/, error: 'expected an http:// or https:// URL'}),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUST_PROXY: z
    .union(
      [
        z.stringbool(),
        commaSeparatedListSchema.pipe(
          z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
        ),
      ],
      'expected true, false or a comma-separated list of proxy addresses',
    )
    .default(false),
  ANDROID_CERT_FINGERPRINTS: commaSeparatedListSchema
    .pipe(
      z.array(
        z
          .string()
          .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/i, 'expected SHA-256 fingerprints as AA:BB:…'),
      ),
    )
    .default([]),
});

export type ServerConfig = z.infer<typeof environmentSchema>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  // Values are left out of the message because URLs can hold passwords.
  const messages = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} is invalid: ${issue.message}` : `${name} is not set`;
  });
  throw new Error(messages.join('\n'));
}

export function readConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(environmentSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
