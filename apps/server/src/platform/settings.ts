import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

const httpUrl = z.url({ protocol: /^https?$/ });
const baseUrl = httpUrl.transform((url) => url.replace(/\/$/, ''));
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const Settings = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(500).default(16),
  SECRET_KEY: z.string().min(32).optional(),
  PUBLIC_URL: baseUrl.optional(),
  TRUSTED_PROXIES: list.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_TOKEN: z.string().min(16).optional(),
  CARD_ADAPTER: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  SMS_URL: httpUrl.optional(),
  SMS_TOKEN: z.string().optional(),
  S3_URL: baseUrl.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
  CENTRE_ADDRESS: z.string().optional(),
  WAREHOUSE_ADDRESS: z.string().optional(),
  SUPPORT_CONTACT: z.string().optional(),
});

export type Settings = z.output<typeof Settings>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = Settings.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map(({ path, message }) => `Setting ${String(path[0])}: ${message}`).join('\n'),
  );
}
