import { z } from 'zod';
import { ProviderSettings } from './integrations/oidc/provider-settings';

const address = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));
const wholeNumber = (fallback: number, least = 0) => z.coerce.number().int().min(least).default(fallback);
const commaList = z.string().transform((list) =>
  list
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const ModelSettings = z.object({
  MODEL_BASE_URL: address,
  MODEL_API_KEY: z.string(),
  MODEL_NAME: z.string(),
  /** The longest silence in a call, the wait for its first word included. Raise it for a slow local server. */
  MODEL_STALL_MS: wholeNumber(30_000),
  /** Added to each call's token limit, for a model that thinks before it answers. */
  MODEL_REASONING_TOKENS: wholeNumber(0),
});

export const Settings = z.object({
  PORT: wholeNumber(8787),
  /** Where users reach this server. The web version is served from it. */
  PUBLIC_URL: address,
  /** The folder of the exported web version. */
  WEB_ROOT: z.string().optional(),
  /** Built into the app. The server reads it only to let the web version reach that host. */
  EXPO_PUBLIC_SENTRY_DSN: address.optional(),
  /** Other hosts that the web version may call, such as a billing service's. */
  WEB_CONNECT_ORIGINS: commaList.default([]),
  CORS_ORIGINS: commaList.default([]),
  /** How many proxies stand in front of the server, each adding to X-Forwarded-For. */
  PROXY_HOPS: wholeNumber(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  /** The scheduler keeps one connection to itself. */
  DATABASE_POOL_SIZE: wholeNumber(10, 2),
  /** Off for an instance that should only answer requests. */
  RUN_JOBS: z.stringbool().default(true),
  HASH_SECRET: z.string().min(32),
  ENCRYPTION_KEY: z.hex().length(64),

  /** Shown as written in the terms and the privacy policy. */
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_REGISTRATION: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  PRIVACY_OFFICER: z.string().optional(),
  PRIVACY_MODEL_RECIPIENT: z.string().optional(),
  PRIVACY_OTHER_RECIPIENTS: z.string().optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SIGN_INS_PER_IP_HOUR: wholeNumber(60),
  /** Ids, in the order of their buttons. Each has settings of its own. */
  OIDC_PROVIDERS: commaList.default([]),
  /** Where social sign-in may return to, besides the web version. */
  APP_RETURN_URLS: commaList.default(['wontak://sign-in']),

  ...ModelSettings.shape,
  RECEIPT_WAIT_MS: wholeNumber(10_000),
  /** How long a stopping process lets running debates and analyses go on. */
  SHUTDOWN_GRACE_MS: wholeNumber(25_000),

  KIS_BASE_URL: address,
  KIS_MASTER_URL: address,
  KIS_APP_KEY: z.string(),
  KIS_APP_SECRET: z.string(),
  KIS_PACE_MS: wholeNumber(100),

  TOSS_BASE_URL: address,
  /** The fixed addresses that brokers see this server call from. Toss users must allow them. */
  OUTBOUND_IPS: commaList,
});
export type Settings = ReturnType<typeof readSettings>;

export type Environment = Record<string, string | undefined>;

/** `NAME=` in a .env file means "not set". */
export const withoutBlanks = (environment: Environment): Environment =>
  Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));

function read<Shape>(schema: z.ZodType<Shape>, environment: Environment, prefix = ''): Shape {
  const given = Object.fromEntries(
    Object.entries(withoutBlanks(environment))
      .filter(([name]) => name.startsWith(prefix))
      .map(([name, value]) => [name.slice(prefix.length), value?.trim()]),
  );
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(
    ({ path, message }) =>
      prefix + path.join('.') + (String(path[0]) in given ? `: ${message}` : ' is not set'),
  );
  throw new Error(`Check the settings:\n  ${problems.join('\n  ')}`);
}

export function readSettings(environment: Environment) {
  const settings = read(Settings, environment);
  const providers = settings.OIDC_PROVIDERS.map((id) => ({
    id: id.toLowerCase(),
    ...read(ProviderSettings, environment, `OIDC_${id.toUpperCase()}_`),
  }));
  return { ...settings, OIDC_PROVIDERS: providers };
}

/** For evaluating a model, which needs no other setting. */
export const readModelSettings = (environment: Environment) => read(ModelSettings, environment);
