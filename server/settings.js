import { z } from 'zod';

const urlOf = (scheme, example) =>
  z
    .string()
    .refine(
      (text) => scheme.test(text) && URL.canParse(text.replace('@/', '@host/')),
      `must look like ${example}`,
    );

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isAddressList = (text) => text.split(',').every((part) => address.safeParse(part.trim()).success);

const environment = z.object({
  PORT: z
    .string()
    .refine((text) => /^\d{1,5}$/.test(text) && Number(text) < 65_536, 'must be a number from 0 to 65535')
    .default('3000')
    .describe('Port to listen on (3000)'),
  HOST: z.string().default('127.0.0.1').describe('Address to listen on (127.0.0.1; 0.0.0.0 for the network)'),
  DATA_DIR: z.string().default('data').describe('Folder of the SQLite database (./data)'),
  DATABASE_URL: urlOf(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database')
    .optional()
    .describe('PostgreSQL database to use instead of SQLite'),
  SMTP_URL: urlOf(/^smtps?:\/\//, 'smtps://user:password@host')
    .optional()
    .describe('Mail server for sign-in codes; without one they are printed'),
  MAIL_FROM: z
    .string()
    .includes('@', 'must be an email address')
    .default('Ultimate Tracker <no-reply@localhost>')
    .describe('Sender of those mails'),
  TRUST_PROXY: z
    .string()
    .refine(isAddressList, 'must be IP addresses or ranges, separated by commas')
    .optional()
    .describe('Addresses of proxies whose X-Forwarded-For is believed, by commas'),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must look like ABCDE12345.org.example.app')
    .optional()
    .describe('Team and bundle id of your iOS app, so that links open in it'),
  ANDROID_PACKAGE: z
    .string()
    .optional()
    .describe('Package name of your Android app, so that links open in it'),
  ANDROID_CERT_SHA256: z
    .string()
    .regex(
      /^((^|,\s*)([0-9a-f]{2}:){31}[0-9a-f]{2})+$/i,
      'must be SHA-256 fingerprints such as 14:6D:…, separated by commas',
    )
    .optional()
    .describe('Fingerprints of that app’s signing certificates, by commas'),
});

export const SETTINGS_HELP = Object.entries(environment.shape).map(([name, { description }]) => ({
  name,
  description,
}));

/** Reads the settings from environment variables. An empty one counts as not set. */
export function readSettings(variables = process.env) {
  const { data, error } = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')),
  );
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}`);
  return {
    port: Number(data.PORT),
    host: data.HOST,
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustProxy: data.TRUST_PROXY,
    phoneApp: {
      iosAppId: data.IOS_APP_ID,
      androidPackage: data.ANDROID_PACKAGE,
      androidCertificates: data.ANDROID_CERT_SHA256,
    },
  };
}
