import { addMs, DAY_MS } from '@single-shift/rules';
import { dotted } from '@single-shift/words';
import ical from 'ical-generator';
import type { Context, WorkerActor } from '../../platform/context.ts';
import type { Db } from '../../platform/db/tables.ts';
import { notFound } from '../../platform/problem.ts';
import { digest, newToken } from '../../platform/secrets.ts';
import { type Tx, write } from '../../platform/write.ts';
import { readAgency } from '../agency/index.ts';
import { lockAccount } from '../auth/index.ts';
import { conditionsOf } from '../shifts/index.ts';

const DAYS_BACK = 90;

export async function dropFeed({ db }: Tx, workerId: string): Promise<string> {
  await db.deleteFrom('calendarFeeds').where('workerId', '=', workerId).execute();
  return workerId;
}

/** The address is the only secret, so only its hash is kept. A new one ends the old. */
export async function issueFeed(context: Context<WorkerActor>): Promise<string> {
  const [token, workerId] = [newToken(), context.actor.id];
  await write(context, 'calendar_feed.issue', async (tx) => {
    await lockAccount(tx, workerId);
    await dropFeed(tx, workerId);
    await tx.db
      .insertInto('calendarFeeds')
      .values({ workerId, tokenHash: digest(token) })
      .execute();
    return workerId;
  });
  return token;
}

export const revokeFeed = (context: Context<WorkerActor>) =>
  write(context, 'calendar_feed.revoke', (tx) => dropFeed(tx, context.actor.id));

export const hasFeed = async (db: Db, workerId: string): Promise<boolean> =>
  Boolean(
    await db
      .selectFrom('calendarFeeds')
      .select('workerId')
      .where('workerId', '=', workerId)
      .executeTakeFirst(),
  );

/** Times are in UTC, which every calendar shows rightly in its own zone. A cancelled shift drops out. */
export async function renderFeed({ db, now }: Context, token: string): Promise<string> {
  const { workerId } = await db
    .selectFrom('calendarFeeds')
    .select('workerId')
    .where('tokenHash', '=', digest(token))
    .executeTakeFirstOrThrow(notFound);
  const bookings = await db
    .selectFrom('applications')
    .select(['id', 'startsAt', 'endsAt', 'updatedAt'])
    .select((row) => conditionsOf(row.ref('applications.id')).as('conditions'))
    .where('workerId', '=', workerId)
    .where('status', 'in', ['confirmed', 'completed'])
    .where('startsAt', '>', addMs(now, -DAYS_BACK * DAY_MS))
    .execute();
  const events = bookings.flatMap(({ id, startsAt, endsAt, updatedAt, conditions }) =>
    conditions.slice(-1).map(({ terms, version }) => ({
      id,
      sequence: version,
      stamp: updatedAt,
      start: startsAt,
      end: endsAt,
      summary: dotted(terms.title, terms.venueName),
      location: terms.address,
      description: terms.meetingPoint,
    })),
  );
  return ical({ name: (await readAgency(db)).name, ttl: 3600, events }).toString();
}
