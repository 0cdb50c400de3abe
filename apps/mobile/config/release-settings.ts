import { z } from 'zod';

const required = z.string('is not set');
const googleClientId = z
  .string()
  .endsWith('.apps.googleusercontent.com', 'is not a Google client id');

const settingsSchema = z
  .object({
    SERVER_URL: required.pipe(z.url({ protocol: /^https$/, error: 'must be an https:// address' })),
    GOOGLE_MAPS_ANDROID_KEY: required,
    GOOGLE_MAPS_IOS_KEY: required,
    APP_ID: z.string().default('app.hereabouts'),
    BUILD_NUMBER: z
      .string()
      .regex(/^[1-9]\d*$/, 'must be a whole number')
      .default('1'),
    GOOGLE_WEB_CLIENT_ID: googleClientId.optional(),
    GOOGLE_IOS_CLIENT_ID: googleClientId.optional(),
  })
  .refine((settings) => !settings.GOOGLE_WEB_CLIENT_ID === !settings.GOOGLE_IOS_CLIENT_ID, {
    path: ['GOOGLE_WEB_CLIENT_ID'],
    error: 'and GOOGLE_IOS_CLIENT_ID must be set together',
  });

export function readReleaseSettings(
  environment: Record<string, string | undefined>,
): z.infer<typeof settingsSchema> {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;

  const problems = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new Error(
    `Hereabouts cannot be built for release: ${problems.join('; ')}. See docs/phone.md.`,
  );
}
