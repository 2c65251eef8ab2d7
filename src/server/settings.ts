import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const count = z.coerce.number().int().positive();

export const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

/** What the server needs wherever it runs. docs/operations.md describes each setting. */
export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: count.min(2).default(10),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  SERVER_SECRET: z.string().min(MIN_SECRET_LENGTH),
  OPERATOR_NAME: z.string(),
  CONTACT_EMAIL: z.email(),
  BACKUP_DAYS: count.default(35),
  APPLE_TEAM_ID: z.string().regex(/^[A-Z0-9]{10}$/, 'must be ten capital letters or digits'),
  ANDROID_CERT_SHA256: listSchema.pipe(
    z.array(
      z
        .string()
        .toUpperCase()
        .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 hex pairs joined by colons'),
    ),
  ),
  VIDEOS_FOLDER: z.string().default('assets/videos'),
  MIN_API_VERSION: count.default(1),
  REQUESTS_PER_ACCOUNT_MINUTE: count.default(1200),
  GUESTS_PER_ADDRESS_HOUR: count.default(300),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** Throws one error that names every bad setting and none of their values. */
export function readSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()] as const)
      .filter(([, value]) => value),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, code, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in given || code === 'custom' ? message : 'is not set'}`;
  });
  throw new Error(['The settings are not valid:', ...new Set(problems)].join('\n'));
}
