import { type Context, type Log, systemClock } from '../platform/context';
import { describeStorage, openDatabase } from '../platform/db/open';
import { readLogo } from '../platform/images';
import { smtpMailer } from '../platform/mail';
import { expoCarrier } from '../platform/push/expo';
import { webCarrier } from '../platform/push/web';
import {
  readCharity,
  readEnvironment,
  type ServeSettings,
  serveSettings,
} from '../platform/settings';
import { listen } from './listen';

/** With the real database, mail and push services. Its log is the console until it is given another. */
export async function openContext(
  settings: ServeSettings,
  { toServe = false } = {},
): Promise<Context> {
  const charity = readCharity(settings.DATA_DIR);
  const logo = await readLogo(settings.DATA_DIR, charity);
  const db = await openDatabase(settings, { toServe, report: (message) => ctx.log.info(message) });
  const ctx: Context = {
    db,
    charity,
    logo,
    storage: {
      DATA_DIR: settings.DATA_DIR,
      DATABASE_URL: settings.DATABASE_URL,
      BACKUP_DIR: settings.BACKUP_DIR,
    },
    publicUrl: settings.PUBLIC_URL,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    carriers: {
      expo: expoCarrier(settings.EXPO_ACCESS_TOKEN),
      web: webCarrier(db, settings.PUBLIC_URL, settings.WEB_PUSH_BASE_URL),
    },
    log: console,
    now: systemClock,
  };
  return ctx;
}

export async function serve(): Promise<void> {
  const settings = readEnvironment(serveSettings);
  const ctx = await openContext(settings, { toServe: true });
  await listen(settings.HOST, settings.PORT, {
    staffOrigins: [settings.PUBLIC_URL],
    // An https address means a proxy in front, which is most often on this machine.
    trustProxy:
      settings.TRUST_PROXY ?? (settings.PUBLIC_URL.startsWith('https:') ? ['loopback'] : []),
    logLevel: 'info',
    makeContext: (log: Log) => Object.assign(ctx, { log }),
  });
  ctx.log.info(`The database is ${describeStorage(settings)}.`);
}
