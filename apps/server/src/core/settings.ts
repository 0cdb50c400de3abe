import { z } from 'zod';

const commaList = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .default([]);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/$/, '')),
  SECRET_KEY: z.string().min(32, 'must be at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  MEDIA_DIR: z.string(),
  TRUST_PROXY: commaList,
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  SUPPORT_EMAIL: z.email().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  GOOGLE_CLIENT_IDS: commaList,
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'is not set' : 'is not valid'),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Check these settings: ${problems.join('; ')}.`);
}
