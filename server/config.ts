import { isIP } from 'node:net';

import * as v from 'valibot';

import { coerceToNumber, createIntegerSchema, createUrlSchema } from '@/lib/contract/formats';
import { parseWithRedactedIssues } from '@/lib/contract/parse-input';

import { chatConfigSchema, createCountSchema } from './chat/chat-config';

/** An address without a zone id, and an optional prefix length. */
const ADDRESS_RANGE_PATTERN = /^([^/%]+)(?:\/(0|[1-9]\d*))?$/;

function isAddressOrRange(text: string): boolean {
  const [, address = '', prefixLength = '0'] = ADDRESS_RANGE_PATTERN.exec(text) ?? [];
  const version = isIP(address);
  return version !== 0 && Number(prefixLength) <= (version === 4 ? 32 : 128);
}

const commaSeparatedSchema = v.pipe(
  v.optional(v.string(), ''),
  v.transform((list) => (list === '' ? [] : list.split(',').map((item) => item.trim()))),
);
const proxySchema = v.pipe(
  v.string(),
  v.check(isAddressOrRange, 'Expected an IP address or a CIDR range'),
);
const originSchema = v.pipe(
  v.string(),
  v.check(
    (origin) => URL.canParse(origin) && new URL(origin).origin === origin,
    'Expected an origin without a path, such as https://app.example.com',
  ),
);
const databaseUrlSchema = v.pipe(
  v.string(),
  v.regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
  // Unlike `URL`, the driver accepts a user without a host, for a Unix socket.
  v.check(
    (url) => URL.canParse(url.replace('@/', '@localhost/')),
    'Expected a valid URL: percent-encode the password',
  ),
);
const countSchema = createCountSchema();

const baseConfigSchema = v.pipe(
  v.object({
    // The default gives a missing variable this message.
    DATABASE_URL: v.pipe(
      v.optional(v.string(), ''),
      v.nonEmpty('Required: the address of a PostgreSQL database'),
      databaseUrlSchema,
    ),
    DATABASE_POOL_SIZE: v.optional(countSchema, 10),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(coerceToNumber(createIntegerSchema(0, 65_535)), 3000),
    SMTP_URL: v.optional(createUrlSchema(/^smtps?:/i, 'Expected an smtp:// or smtps:// URL')),
    MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@'))),
    TRUSTED_PROXIES: v.pipe(commaSeparatedSchema, v.array(proxySchema)),
    ALLOWED_ORIGINS: v.pipe(commaSeparatedSchema, v.array(originSchema)),
    REQUESTS_PER_MINUTE: v.optional(countSchema, 12_000),
    ACCOUNT_REQUESTS_PER_MINUTE: v.optional(countSchema, 1200),
    AUTH_REQUESTS_PER_HOUR: v.optional(countSchema, 3000),
    SPONSORS_FILE: v.optional(v.string()),
    WEB_DIRECTORY: v.optional(v.string(), 'dist'),
    LOG_LEVEL: v.optional(v.picklist(['error', 'warn', 'info']), 'info'),
  }),
  v.forward(
    v.check(
      (config) => !config.SMTP_URL || Boolean(config.MAIL_FROM),
      'Required when SMTP_URL is set',
    ),
    ['MAIL_FROM'],
  ),
);
const configSchema = v.intersect([baseConfigSchema, chatConfigSchema]);

export type ServerConfig = v.InferOutput<typeof configSchema>;

/** Throws an error that names every invalid setting. An empty variable counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = parseWithRedactedIssues(configSchema, Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid server settings:\n${v.summarize(result.issues)}`);
  return result.output;
}
