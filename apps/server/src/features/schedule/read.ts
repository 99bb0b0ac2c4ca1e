import {
  addDays,
  type Day,
  type FreeTime,
  type HeldTime,
  LIMIT_REACH_DAYS,
  type SchoolHoliday,
  type WorkOnDay,
} from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { columnsOf, jsonOf } from '../../platform/db/expressions.ts';
import { prepareLookUp } from '../../platform/db/prepared.ts';
import type { Db, Tables } from '../../platform/db/tables.ts';
import type { Worker } from '../workers/index.ts';

interface StoredSchedule {
  heldTimes: HeldTime[];
  otherJobs: WorkOnDay[];
  schoolHolidays: (SchoolHoliday & { id: string })[];
}

type Given = string | Expression<string>;

/** A schedule's lists, for `jsonOf`, so that one query reads them all. */
function scheduleFields(workerId: Given, firstDay: Given, lastDay: Given) {
  const listOf = <Table extends keyof StoredSchedule>(
    table: Table,
    columns: (keyof Tables[Table] & string)[],
    narrowing: Expression<unknown>,
  ) => sql`array(
    select ${jsonOf(columnsOf<string>(table, columns))} from ${sql.table(table)}
    where ${sql.ref(`${table}.workerId`)} = ${workerId} and ${narrowing})`;
  const isInReach = sql`date between ${firstDay} and ${lastDay}`;
  return {
    heldTimes: listOf(
      'heldTimes',
      ['kind', 'subjectId', 'date', 'startsAt', 'endsAt', 'paidMinutes'],
      sql`${isInReach} order by starts_at`,
    ),
    otherJobs: listOf('otherJobs', ['date', 'paidMinutes'], sql`${isInReach} order by date`),
    schoolHolidays: listOf(
      'schoolHolidays',
      ['id', 'firstDay', 'lastDay'],
      sql`last_day >= ${firstDay} order by first_day`,
    ),
  };
}

const withDates = <Stored extends StoredSchedule>(schedule: Stored) => ({
  ...(schedule as Omit<Stored, 'heldTimes'>),
  heldTimes: schedule.heldTimes.map((held) => ({
    ...held,
    startsAt: new Date(held.startsAt),
    endsAt: new Date(held.endsAt),
  })),
});

const reachBackFrom = (day: Day): Day => addDays(day, -LIMIT_REACH_DAYS);

async function readSchedule(db: Db, worker: { id: string }, day: Day, lastDay: Day) {
  const fields = scheduleFields(worker.id, reachBackFrom(day), lastDay);
  const { schedule } = await db
    .selectNoFrom(jsonOf<StoredSchedule>(fields).as('schedule'))
    .executeTakeFirstOrThrow();
  return withDates(schedule);
}

/** All that bears on a shift on that day. */
export const scheduleAround = (db: Db, worker: { id: string }, day: Day) =>
  readSchedule(db, worker, day, addDays(day, LIMIT_REACH_DAYS));

/** All that bears on any shift from that day on. */
export const scheduleFrom = (db: Db, worker: { id: string }, day: Day) =>
  readSchedule(db, worker, day, 'infinity');

const WORKER_FACTS = ['birthDate', 'workStatus', 'suspendedUntil', 'suspensionReason'] as const;

interface Commitments extends StoredSchedule {
  worker: Pick<Worker, (typeof WORKER_FACTS)[number]>;
  freeTime: FreeTime | null;
}

const findCommitments = prepareLookUp({ workerId: 'uuid', firstDay: 'date' }, (_db, asked) => {
  const freeTime = jsonOf<FreeTime>(columnsOf('freeTimes', ['weeklyHours', 'busyBlocks']));
  const commitments = jsonOf<Commitments>({
    worker: jsonOf(columnsOf('workers', WORKER_FACTS)),
    freeTime: sql`(select ${freeTime} from free_times where worker_id = workers.id)`,
    ...scheduleFields(asked.workerId, asked.firstDay, sql.lit('infinity')),
  });
  return sql<Commitments | null>`(select ${commitments} from workers where id = ${asked.workerId})`;
});

/** In one quick read, all that search needs to tell which shifts suit a worker from that day on. */
export async function lookUpCommitments(context: Context, workerId: string, day: Day) {
  const found = await findCommitments(context, { workerId, firstDay: reachBackFrom(day) });
  return found && withDates(found);
}
