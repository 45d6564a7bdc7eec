import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ });

/** PEM, whose line breaks may be written as `\n`. */
const privateKey = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('not a private key in PEM form');
    return z.NEVER;
  }
});

/** Each is set as `OIDC_<provider's id>_<name>`. */
export const ProviderSettings = z
  .object({
    ISSUER: address,
    LABEL: z.string(),
    LABEL_KO: z.string().optional(),
    CLIENT_ID: z.string(),
    CLIENT_SECRET: z.string().optional(),
    /** Sent as written, since some providers join scopes with commas. */
    SCOPES: z.string().includes('openid').default('openid'),
    /** More parameters for the provider's page, as a query string. */
    PARAMS: z.string().optional(),
    PKCE: z.stringbool().default(true),
    FETCH_USER_INFO: z.stringbool().default(false),
    /** For a provider that unlinks with the user's access token, and has no revocation endpoint. */
    UNLINK_URL: address.optional(),
    /** With these three, the client secret is a signed JWT. */
    SIGNING_KEY: privateKey.optional(),
    KEY_ID: z.string().optional(),
    TEAM_ID: z.string().optional(),
  })
  .superRefine((settings, context) => {
    const signing = ['SIGNING_KEY', 'KEY_ID', 'TEAM_ID'] as const;
    if (!signing.some((name) => settings[name])) return;
    for (const name of signing) if (!settings[name]) context.addIssue({ code: 'custom', path: [name] });
  });
export type ProviderSettings = z.infer<typeof ProviderSettings> & { id: string };
