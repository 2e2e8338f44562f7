import { z } from 'zod';

import { chatConfigSchema } from './chat/chat-config';

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected an IP address or a CIDR range',
});
const originSchema = z
  .string()
  .refine(
    (origin) => URL.canParse(origin) && new URL(origin).origin === origin,
    'Expected an origin without a path, such as https://app.example.com',
  );
const countSchema = z.coerce.number().int().positive();

const configSchema = z
  .object({
    DATABASE_URL: z
      .string({ error: 'Required: the address of a PostgreSQL database' })
      .regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL')
      // Unlike `URL`, the driver accepts a user without a host, for a Unix socket.
      .refine(
        (url) => URL.canParse(url.replace('@/', '@localhost/')),
        'Expected a valid URL: percent-encode the password',
      ),
    DATABASE_POOL_SIZE: countSchema.default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.string().includes('@').optional(),
    TRUSTED_PROXIES: createListSchema(proxySchema),
    ALLOWED_ORIGINS: createListSchema(originSchema),
    REQUESTS_PER_MINUTE: countSchema.default(12_000),
    ACCOUNT_REQUESTS_PER_MINUTE: countSchema.default(1200),
    AUTH_REQUESTS_PER_HOUR: countSchema.default(3000),
    SPONSORS_FILE: z.string().optional(),
    WEB_DIRECTORY: z.string().default('dist'),
    LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
  })
  .refine((config) => !config.SMTP_URL || config.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'Required when SMTP_URL is set',
  })
  .and(chatConfigSchema);

export type ServerConfig = z.infer<typeof configSchema>;

/** Throws an error that names every invalid setting. An empty variable counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = configSchema.safeParse(Object.fromEntries(variables));
  if (error) throw new Error(`Invalid server settings:\n${z.prettifyError(error)}`);
  return data;
}
