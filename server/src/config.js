import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const addressListSchema = z
  .string()
  .transform((list) => list.trim().split(/\s*,\s*/))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')));

const commonSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().positive().default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: httpUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUST_PROXY: addressListSchema.optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(120),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const diskSchema = commonSchema.extend({ STORAGE_DIRECTORY: z.string() });

const s3Schema = commonSchema.extend({
  S3_ENDPOINT: httpUrlSchema,
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export class ConfigError extends Error {
  name = 'ConfigError';
}

/** Throws a ConfigError that names every missing or invalid variable. An empty variable counts as missing. */
export function loadConfig(environment) {
  const schema = environment.S3_ENDPOINT ? s3Schema : diskSchema;
  const definedVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data: variables, error } = schema.safeParse(definedVariables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${path[0]}: ${message}`);
    throw new ConfigError(['Invalid environment variables (see .env.example):', ...lines].join('\n'));
  }

  return {
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    authSecret: variables.AUTH_SECRET,
    trustProxy: variables.TRUST_PROXY ?? false,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
    database: { url: variables.DATABASE_URL, poolSize: variables.DATABASE_POOL_SIZE },
    mail: { url: variables.SMTP_URL, from: variables.MAIL_FROM },
    storage: getStorageConfig(variables),
  };
}

function getStorageConfig(variables) {
  if (!variables.S3_ENDPOINT) return { type: 'disk', directory: variables.STORAGE_DIRECTORY };
  return {
    type: 's3',
    endpoint: variables.S3_ENDPOINT,
    bucket: variables.S3_BUCKET,
    region: variables.S3_REGION,
    accessKey: variables.S3_ACCESS_KEY_ID,
    secretKey: variables.S3_SECRET_ACCESS_KEY,
  };
}
