import type { Language } from '@single-shift/rules';
import { formatPhone } from '@single-shift/words';
import type { Context } from '../../platform/context.ts';
import { newId } from '../../platform/ids.ts';
import { readAgency } from '../agency/index.ts';

/** Mails a worker in their language, signed by the agency. Only jobs may call it. */
export async function sendMail(
  { db, providers }: Context,
  workerId: string,
  compose: (language: Language) => { title: string; body: string },
  mailId = newId(),
): Promise<void> {
  const addressee = await db
    .selectFrom('recipients')
    .innerJoin('accounts', 'accounts.id', 'recipients.workerId')
    .select(['email', 'language'])
    .where('workerId', '=', workerId)
    .executeTakeFirst();
  if (!addressee) return;
  const { email, language } = addressee;
  const { name, phone } = await readAgency(db);
  const { title, body } = compose(language);
  const signature = phone ? `${name}\n${formatPhone(phone)}` : name;
  await providers.mailer.send(email, title, `${body}\n\n${signature}`, mailId);
}
