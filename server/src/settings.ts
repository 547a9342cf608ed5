import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operatorError';

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address like ${example}` });

const PORT_RULE = 'must be a whole number from 0 to 65535';
const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const schema = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .refine(port => Number.isInteger(port) && port >= 0 && port <= 65535, PORT_RULE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform(folder => path.resolve(folder)),
  MAP_SOURCES: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/kochi')
    .optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://s3.example.com')
    .refine(url => !url.includes('@'), 'must not hold the keys: they have settings of their own')
    .optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, 'must be a bucket’s name, like kochi-media')
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  PUBLIC_URL: address(/^https?$/, 'https://kochi.example.com')
    .transform(url => url.replace(/\/+$/, ''))
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .refine(
      list => list.every(entry => proxy.safeParse(entry).success),
      'must list your proxies’ addresses or ranges, like 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  RATE_LIMITS: choice(['on', 'off']).default('on'),
  LOG_LEVEL: choice(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
});

const S3_REQUIRED = [
  'S3_ENDPOINT',
  'S3_BUCKET',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;

export type Settings = z.infer<typeof schema>;
export type S3Settings = Settings & Record<(typeof S3_REQUIRED)[number], string>;

export function usesS3(settings: Settings): settings is S3Settings {
  return S3_REQUIRED.every(name => settings[name]);
}

/** With only some of them, images would quietly go to the local disk. */
const complete = schema.superRefine((settings, context) => {
  if (!S3_REQUIRED.some(name => settings[name])) return;
  for (const name of S3_REQUIRED.filter(each => !settings[each])) {
    context.addIssue({
      code: 'custom',
      path: [name],
      message: 'must be set with the other S3 settings',
    });
  }
});

function choice<const Value extends string>(values: Value[]): z.ZodType<Value, string> {
  return z
    .string()
    .toLowerCase()
    .pipe(z.enum(values, `must be one of: ${values.join(', ')}`));
}

/** Reads the settings from environment variables. A blank variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = complete.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}.`);
  throw new OperatorError(faults.join('\n'));
}
