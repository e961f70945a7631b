import { z } from 'zod';

const httpsUrl = z.url({ protocol: /^https$/ });

const settingsSchema = z.object({
  FIREBASE_API_KEY: z.string(),
  FIREBASE_PROJECT_ID: z.string(),
  FIREBASE_APP_ID: z.string(),
  FUNCTIONS_REGION: z.string().default('europe-west1'),
  OPERATOR_NAME: z.string(),
  OPERATOR_PHONE: z.string().regex(/^\+?[\d ]{5,}$/),
  OPERATOR_EMAIL: z.email(),
  TERMS_URL: httpsUrl.optional(),
  PRIVACY_URL: httpsUrl.optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().endsWith('.apps.googleusercontent.com').optional(),
  GOOGLE_IOS_URL_SCHEME: z.string().startsWith('com.googleusercontent.apps.').optional(),
  APPLE_SIGN_IN: z.stringbool().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingFault {
  name: string;
  cause: 'missing' | 'malformed';
}

/** Checks the values that were built into the app from `.env`. A blank one counts as absent. */
export function readSettings(
  values: Record<string, string | undefined>,
): { settings: Settings } | { faults: SettingFault[] } {
  const given = Object.fromEntries(
    Object.keys(settingsSchema.shape).map(name => [name, values[name]?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(given);
  if (result.success) return { settings: result.data };

  const names = result.error.issues.map(issue => String(issue.path[0]));
  return { faults: names.map(name => ({ name, cause: given[name] ? 'malformed' : 'missing' })) };
}
