import { z } from 'zod';
import type { Context, SignedIn, WorkerActor } from '../../platform/context.ts';
import { readAll } from '../../platform/db/page.ts';
import { ownFeedbackSchema, readOwnFeedback } from '../feedback/index.ts';
import {
  bankAccountSchema,
  currentBankAccount,
  identitySchema,
  readIdentity,
} from '../identity/index.ts';
import { listSavedSearches, savedSearchSchema } from '../matching/index.ts';
import { notificationSchema, readInbox } from '../notifications/index.ts';
import { earningSchema, listEarnings, listOwnPayouts, payoutSchema } from '../pay/index.ts';
import { exchangeSchema, listOwnExchanges, pointEntrySchema, readPoints } from '../points/index.ts';
import { freeTimeSchema, readFreeTime, readScheduleOf, scheduleSchema } from '../schedule/index.ts';
import {
  applicationSchema,
  listOwnApplications,
  listOwnMessages,
  listOwnPlaces,
  messageSchema,
  ownPlaceSchema,
} from '../shifts/index.ts';
import { listOwnSessions, ownSessionSchema } from '../training/index.ts';
import { meSchema, readMe } from './me.ts';

export const ownDataSchema = z
  .object({
    exportedAt: z.date(),
    account: meSchema,
    identity: identitySchema,
    feedback: ownFeedbackSchema,
    messages: z.array(messageSchema),
    schedule: scheduleSchema,
    freeTime: freeTimeSchema,
    savedSearches: z.array(savedSearchSchema),
    bankAccount: bankAccountSchema.nullable(),
    applications: z.array(applicationSchema),
    waitlist: z.array(ownPlaceSchema),
    training: z.array(ownSessionSchema),
    earnings: z.array(earningSchema),
    payouts: z.array(payoutSchema),
    pointEntries: z.array(pointEntrySchema),
    exchanges: z.array(exchangeSchema),
    notifications: z.array(notificationSchema),
  })
  .meta({ id: 'OwnData' });

/** All that the app can show a worker of themselves, in one document. */
export async function readOwnData(context: Context<SignedIn<WorkerActor>>) {
  const { db, actor, now } = context;
  return {
    exportedAt: now,
    account: await readMe(context),
    identity: await readIdentity(db, actor.id),
    feedback: await readOwnFeedback(context),
    messages: await readAll((page) => listOwnMessages(context, page)),
    schedule: await readScheduleOf(context, actor.id),
    freeTime: await readFreeTime(db, actor.id),
    savedSearches: await listSavedSearches(context),
    bankAccount: await currentBankAccount(db, actor.id),
    applications: await readAll((page) => listOwnApplications(context, page)),
    waitlist: await listOwnPlaces(context),
    training: await readAll((page) => listOwnSessions(context, { ...page, mine: true })),
    earnings: await readAll((page) => listEarnings(context, actor.id, page)),
    payouts: await readAll((page) => listOwnPayouts(context, page)),
    pointEntries: await readAll((page) => readPoints(db, actor.id, page)),
    exchanges: await readAll((page) => listOwnExchanges(context, page)),
    notifications: await readAll((page) => readInbox(context, page)),
  };
}
