import { addDays, CARD_REMINDER_DAYS, dayOf, isQuietHour } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { write } from '../../platform/write.ts';
import { notify } from '../notifications/index.ts';

const BATCH_SIZE = 200;

export async function remindOfExpiringCards(context: Context): Promise<void> {
  if (isQuietHour(context.now)) return;
  const isDue = sql<boolean>`not card_reminder_sent
    and card_expires_on <= ${addDays(dayOf(context.now), CARD_REMINDER_DAYS)}`;
  const due = await context.db
    .selectFrom('workers')
    .select('id')
    .where(isDue)
    .limit(BATCH_SIZE)
    .execute();
  for (const { id } of due) {
    await write(context, 'card.remind', async (tx) => {
      // Another process may have got here first.
      const claimed = await tx.db
        .updateTable('workers')
        .set({ cardReminderSent: true })
        .where('id', '=', id)
        .where(isDue)
        .returning('cardExpiresOn')
        .executeTakeFirst();
      const expiresOn = claimed?.cardExpiresOn;
      if (expiresOn)
        await notify(tx, id, { type: 'card_expiring', expiresOn }, { alsoByMail: true });
      return id;
    });
  }
}
