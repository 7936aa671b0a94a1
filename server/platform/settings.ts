import { existsSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { join } from 'node:path';

import { IANAZone } from 'luxon';
import { z } from 'zod';

import { HELPLINE_KINDS } from '@contract/charity';
import { LANGUAGES } from '@contract/languages';
import { CATEGORY_PICTURES } from '@contract/pictures';
import { byLanguage } from '@contract/translations';

import { SetupError } from './errors';
import { isLoopback } from './loopback';

const words = z.string().trim().min(1, 'must not be empty');
const webAddress = z.url({ protocol: /^https?$/, error: 'must be a web address' });

/** Node takes abbreviations too, but guesses: its PST is California, and its BST is Dhaka. */
function isZoneName(name: string): boolean {
  return IANAZone.isValidZone(name) && !/^(?!GMT|UCT)[A-Z]{2}T$/i.test(name);
}

export const LOGO_FILE = /^[^/\\]+\.(png|jpe?g|webp|svg)$/i;
const BAD_CALLING_CODE = 'must be a country code in quotes, such as "+65"';

const emailAddress = words.pipe(z.email('must be an email address'));
const phoneNumber = words.regex(/^\+?\d[\d -]*$/, 'must be a phone number such as "999"');
const inLanguages = z.strictObject(
  { ...byLanguage(words).shape, en: words },
  { error: ({ code }) => (code === 'invalid_type' ? 'must be like { "en": "..." }' : undefined) },
);

const helpline = z
  .strictObject({
    name: inLanguages,
    number: phoneNumber,
    kind: z.enum(HELPLINE_KINDS).default('call'),
  })
  .refine(({ kind, number }) => kind !== 'whatsapp' || number.startsWith('+'), {
    path: ['number'],
    error: 'must start with + and the country code, for WhatsApp',
  });

const MOST_YEARS = 100;
const BAD_YEARS = `must be a whole number of years, from 1 to ${MOST_YEARS}`;
const years = z.int(BAD_YEARS).min(1, BAD_YEARS).max(MOST_YEARS, BAD_YEARS);

const BAD_FEE = 'must be an amount such as 12.5';

export const charityFields = z.strictObject({
  membershipFee: z
    .number(BAD_FEE)
    .min(0, BAD_FEE)
    .max(1e9, BAD_FEE)
    .multipleOf(0.01, BAD_FEE)
    .optional(),
  keepCasesYears: years.optional(),
  keepPeopleYears: years.optional(),
  staffTwoStep: z.boolean('must be true or false').optional(),
  helplines: z.array(helpline).optional(),
  replyHours: inLanguages.optional(),
  address: inLanguages.optional(),
  openingHours: inLanguages.optional(),
  escalationEmail: emailAddress.optional(),
  savedReplies: z.array(inLanguages).optional(),
  name: words,
  timeZone: words.refine(isZoneName, 'must be a zone such as Asia/Singapore'),
  currency: words.regex(/^[A-Z]{3}$/, 'must be a code such as SGD'),
  emergencyNumber: phoneNumber,
  dutyEmail: emailAddress,
  accountDeletionUrl: webAddress,
  termsUrl: webAddress,
  privacyUrl: webAddress,
  categories: z.array(words).min(1, 'must name at least one category'),
  benefits: z
    .partialRecord(z.enum(LANGUAGES), z.array(words))
    .and(z.object({ en: z.array(words) })),
  callingCode: z
    .string(BAD_CALLING_CODE)
    .trim()
    .regex(/^\+[1-9]\d{0,2}$/, BAD_CALLING_CODE)
    .optional(),
  logo: words
    .regex(LOGO_FILE, 'must name a PNG, JPEG, WebP or SVG file in DATA_DIR itself')
    .optional(),
  categoryDetails: z
    .record(
      words,
      z.strictObject({
        picture: words
          .toLowerCase()
          .pipe(z.enum(CATEGORY_PICTURES, `must be one of ${CATEGORY_PICTURES.join(', ')}`))
          .optional(),
        name: z.partialRecord(z.enum(LANGUAGES), words).optional(),
      }),
    )
    .optional(),
});

// Details may outlast their category, for its old activities. One that differs only in case is a slip.
const charitySettings = charityFields.superRefine(
  ({ categories, categoryDetails = {} }, problems) => {
    for (const name of Object.keys(categoryDetails).filter((each) => !categories.includes(each))) {
      const meant = categories.find((category) => category.toLowerCase() === name.toLowerCase());
      const message = `must be written "${meant}", as in categories`;
      if (meant) problems.addIssue({ code: 'custom', path: ['categoryDetails', name], message });
    }
  },
);
export type CharitySettings = z.infer<typeof charitySettings>;

function isSafeOrigin(address: string): boolean {
  const url = URL.parse(address);
  if (!url || url.href !== `${url.origin}/`) return false;
  return url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));
}

const BAD_PORT = 'must be a number from 1 to 65535';

export const addressSettings = z.object({
  HOST: words.default('127.0.0.1'),
  PORT: z.coerce.number(BAD_PORT).int(BAD_PORT).min(1, BAD_PORT).max(65535, BAD_PORT).default(3000),
});

export const POSTGRES_RULE =
  'must be like postgres://user:password@host/database, with special characters in the password percent-encoded';

export const postgresAddress = words.regex(
  /^postgres(ql)?:\/\/([^/?#]*@)?(\[[\w:]+\]|[^/?#@:]*)(:\d+)?([/?][^#@]*)?$/,
  POSTGRES_RULE,
);

export const newFolderSettings = z.object({
  DATA_DIR: words,
  DATABASE_URL: postgresAddress.optional(),
  BACKUP_DIR: words.optional(),
});

export const folderSettings = newFolderSettings.extend({
  DATA_DIR: words.refine(
    (folder) => existsSync(charityFile(folder)),
    'must be a folder that holds charity.json',
  ),
});

export const serveSettings = z.object({
  ...folderSettings.shape,
  ...addressSettings.shape,
  PUBLIC_URL: words
    .refine(isSafeOrigin, 'must be an https address with no path (http only for loopback)')
    .transform((address) => new URL(address).origin),
  SMTP_URL: words.pipe(
    z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must start with smtp:// or smtps://' }),
  ),
  MAIL_FROM: words.regex(
    /^([^<>\n]*<[^\s@<>]+@[^\s@<>]+>|[^\s@<>]+@[^\s@<>]+)$/,
    'must be an email address, or Name <address>',
  ),
  EXPO_ACCESS_TOKEN: words.optional(),
  WEB_PUSH_BASE_URL: webAddress.optional(),
  TRUST_PROXY: words
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(
        z.union(
          [z.string().refine(isIP, 'must be IP addresses or ranges'), z.cidrv4(), z.cidrv6()],
          'must be IP addresses or ranges',
        ),
      ),
    )
    .optional(),
});

export type ServeSettings = z.infer<typeof serveSettings>;

function check<Output>(schema: z.ZodType<Output>, values: unknown, prefix = ''): Output {
  const result = schema.safeParse(values, {
    error: ({ input }) => (input === undefined ? 'is missing' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) =>
    `${prefix}${path.join('.')} ${message}`.replace('  ', ' '),
  );
  throw new SetupError(problems.join('\n'));
}

export function readEnvironment<Output>(schema: z.ZodType<Output>): Output {
  return check(
    schema,
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
  );
}

export function charityFile(dataDir: string): string {
  return join(dataDir, 'charity.json');
}

export function readCharity(dataDir: string): CharitySettings {
  const file = charityFile(dataDir);
  let values: unknown;
  try {
    // TextDecoder drops the byte order mark that Windows editors write.
    values = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)));
  } catch (error) {
    throw new SetupError(`${file} must be JSON saved as UTF-8: ${(error as Error).message}`);
  }
  return check(charitySettings, values, `${file}: `);
}
