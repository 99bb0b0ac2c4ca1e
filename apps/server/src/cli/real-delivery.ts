import { readAgency } from '../features/agency/index.ts';
import type { Config } from '../platform/config.ts';
import type { Db } from '../platform/db/tables.ts';
import type { Providers } from '../platform/providers.ts';

/** What the settings switch on. A library that is not used is not loaded either. */
export async function realDelivery({ smtp, expo }: Config, db: Db): Promise<Partial<Providers>> {
  const providers: Partial<Providers> = {};
  if (smtp) {
    const { smtpMailer } = await import('../adapters/smtp-mailer.ts');
    providers.mailer = smtpMailer(smtp, async () => (await readAgency(db)).name);
  }
  if (expo) {
    const { expoPush } = await import('../adapters/expo-push.ts');
    providers.pushService = expoPush(expo);
  }
  return providers;
}
