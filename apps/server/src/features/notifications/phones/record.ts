import { addMs, MINUTE_MS } from '@single-shift/rules';
import { sql } from 'kysely';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { PushReceipt, PushTicket } from '../../../platform/providers.ts';
import type { Tx } from '../../../platform/write.ts';

/** The wait that Expo advises. */
export const receiptDueAfter = (now: Date): Date => addMs(now, 15 * MINUTE_MS);

export interface PushResult {
  push: { id: string };
  outcome: PushTicket | PushReceipt;
}

const STATES = {
  taken: 'sent',
  delivered: 'done',
  dead_token: 'missed',
  try_later: 'missed',
  refused: 'missed',
} as const;

/** Keeps what the service said of each push, and forgets the tokens that it calls dead. */
export async function recordResults({ db, now }: Tx, results: PushResult[]): Promise<void> {
  const changes = results.map(({ push, outcome }) => ({
    id: push.id,
    state: STATES[outcome.status],
    ticket: outcome.status === 'taken' ? outcome.ticketId : null,
  }));
  // One that the app has meanwhile shown itself stays done.
  await sql`update phone_pushes
    set state = change.state, ticket_id = ticket, receipt_due_at = ${receiptDueAfter(now)}
    from json_to_recordset(${JSON.stringify(changes)}::text::json)
      as change (id uuid, state text, ticket text)
    where phone_pushes.id = change.id and phone_pushes.state <> 'done'`.execute(db);

  const dead = results.filter(({ outcome }) => outcome.status === 'dead_token');
  if (dead.length === 0) return;
  await db
    .deleteFrom('deviceTokens')
    .using('phonePushes')
    .where(
      isAnyOf(
        'phonePushes.id',
        dead.map(({ push }) => push.id),
      ),
    )
    .whereRef('phonePushes.sessionId', '=', 'deviceTokens.sessionId')
    // A phone that has registered again since is alive.
    .whereRef('registeredAt', '<=', 'sentAt')
    .execute();
}
