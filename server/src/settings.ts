import proxyAddress from 'proxy-addr';
import {z} from 'zod';

const words = z.string({error: 'is missing'}).trim().min(1, 'is missing');
const strong = z
  .string({error: 'is missing'})
  .refine(secret => secret.length >= 32 && new Set(secret).size >= 10, 'is weak: use 32 or more random characters');
const whole = (usual: number, least: number, most: number): z.ZodType<number> => z.coerce.number().int().min(least).max(most).default(usual);
const items = (list: string): string[] => list.split(',').map(item => item.trim());

/** The first is the one in use. The others are still accepted, which is how a secret is rotated. */
const secrets = words.transform(items).pipe(z.tuple([strong], strong));

const address = (schemes: string): z.ZodType<string> =>
  words.pipe(z.url({protocol: new RegExp(`^(${schemes})$`), error: `must be an address that starts with ${schemes}`, abort: true}));

const httpsAddress = address('https|http')
  .refine(url => /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/.test(url), 'must be https, unless it is on this machine')
  .transform(url => url.replace(/\/+$/, ''));

const proxies = z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], 'must be `none`, or addresses and CIDR ranges'));

const appSchema = z.object({
  PUBLIC_URL: httpsAddress,
  SECRET_KEYS: secrets,
  GATEWAY_WEBHOOK_SECRETS: secrets,
  BANK_NAME: words,
  BANK_HELPLINE: words,
  GRIEVANCE_OFFICER_NAME: words,
  GRIEVANCE_OFFICER_EMAIL: words.pipe(z.email('must be an e-mail address')),
  GRIEVANCE_OFFICER_PHONE: words,
  TRUSTED_PROXIES: words
    .transform(list => (list === 'none' ? [] : items(list)))
    .pipe(proxies)
    .transform(list => proxyAddress.compile(list)),
  ADDRESS_BUDGET: whole(3000, 1, 1e9),
  MAX_REQUESTS_AT_ONCE: whole(500, 1, 1e5),
  OUTSIDE_TIMEOUT_MS: whole(6000, 1, 14_000),
});

const serverSchema = appSchema.extend({
  DATABASE_URL: words.regex(/^postgres(ql)?:\/\//, 'must be an address that starts with postgres://'),
  DATABASE_POOL_SIZE: whole(10, 2, 500),
  HOST: words.default('127.0.0.1'),
  PORT: whole(4000, 1, 65_535),
  METRICS_HOST: words.default('127.0.0.1'),
  METRICS_PORT: whole(9464, 1, 65_535),
  LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('info'),
  CARD_SYSTEM_URL: httpsAddress,
  CARD_SYSTEM_TOKEN: strong,
  GATEWAY_URL: httpsAddress,
  GATEWAY_TOKEN: strong,
  SMS_URL: httpsAddress,
  SMS_TOKEN: strong,
  SMTP_URL: address('smtps|smtp'),
  MAIL_FROM: words.pipe(z.email('must be an e-mail address')),
});

export type AppSettings = z.output<typeof appSchema>;
export type ServerSettings = z.output<typeof serverSchema>;

export const SETTING_NAMES: string[] = Object.keys(serverSchema.shape);

type Environment = Record<string, string | undefined>;

const read = <Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings => {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}`).join('\n'));
};

export const readAppSettings = (environment: Environment): AppSettings => read(appSchema, environment);

export const readServerSettings = (environment: Environment): ServerSettings => read(serverSchema, environment);
