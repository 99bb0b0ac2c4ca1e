import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, dayOf } from '@single-shift/rules';
import { expect } from 'vitest';
import { allPages, type Caller, ok } from './caller.ts';
import { POSTING, VIDEO_FILE } from './samples.ts';

const WRITERS = 3;
const VIDEO = fs.readFileSync(VIDEO_FILE);

const idsOf = (items: { id: string }[]) => items.map(({ id }) => id).sort();

/**
 * Clients that book, cancel, pay and upload without a pause, and remember what was acknowledged.
 * A request that gets no answer, or a 503, is sent again with its key, as a real client would.
 */
export async function startWriters({ staff, origin, addVenue, addWorker }) {
  const venue = await addVenue();
  const rounds = [];
  const seen = { acknowledged: 0, unanswered: 0, unavailable: [] };
  let [server, isStopping] = [origin, false];
  let failure: Error | undefined;

  async function post(caller: Caller, url: string, body = {}) {
    const key = { 'idempotency-key': randomUUID() };
    for (;;) {
      const reply = await caller
        .at(server)
        .post(url, body, key)
        .catch(({ cause }) => void (seen.unanswered += Number(cause?.code !== 'ECONNREFUSED')));
      if (reply?.status === 503) seen.unavailable.push(reply);
      else if (reply && reply.body.code !== 'request_in_progress') {
        seen.acknowledged++;
        return ok(reply);
      }
      if (failure) throw failure;
      await sleep(50);
    }
  }

  async function write(worker) {
    const title = randomUUID();
    const date = addDays(dayOf(new Date()), 3);
    const posting = await post(staff, '/staff/postings', {
      ...POSTING,
      venueId: venue.id,
      date,
      title,
    });
    const { id } = await post(worker, '/applications', { postingId: posting.id });
    await post(staff, `/staff/applications/${id}/confirm`);
    await post(staff, `/staff/applications/${id}/cancel`, { cause: 'employer', reason: '中止' });
    const payout = await post(staff, `/staff/workers/${worker.id}/cash-payments`);
    await post(staff, `/staff/payouts/${payout.id}/paid`);
    const video = await post(staff, '/staff/videos?title=Tray&points=1', VIDEO);
    rounds.push({ posting, application: { id }, payout, video });
    if (!isStopping) await write(worker);
  }

  const workers = await Promise.all(Array.from({ length: WRITERS }, () => addWorker()));
  const writing = Promise.all(workers.map(write)).catch((error) => (failure = error));
  const list = (what: string, filter = '') =>
    allPages(staff.at(server), `/staff/${what}?limit=100${filter}`);
  const acknowledged = (what: string) => idsOf(rounds.map((round) => round[what]));

  return {
    seen,
    turnTo: (otherOrigin: string) => (server = otherOrigin),

    async acknowledgeMore(count: number) {
      const goal = seen.acknowledged + count;
      await expect
        .poll(() => seen.acknowledged >= goal || failure, { interval: 10, timeout: 120_000 })
        .toBeTruthy();
      if (failure) throw failure;
    },

    /** Lets each finish its round. What is then stored must be what was acknowledged, once each. */
    async expectNothingLostOrDoubled() {
      isStopping = true;
      await writing;
      if (failure) throw failure;
      const payouts = await list('payouts', '&settled=true');
      expect(idsOf(await list('postings'))).toEqual(acknowledged('posting'));
      expect(idsOf(await list('applications', '&status=cancelled'))).toEqual(
        acknowledged('application'),
      );
      expect(idsOf(payouts)).toEqual(acknowledged('payout'));
      expect(new Set(payouts.map((each) => `${each.status} ${each.amountYen}`))).toEqual(
        new Set(['paid 7000']),
      );
      expect(idsOf(await list('videos'))).toEqual(acknowledged('video'));
      for (const id of acknowledged('video')) {
        expect(VIDEO.equals(await ok(staff.at(server).get(`/videos/${id}/file.mp4`)))).toBe(true);
      }
    },

    /** Jobs mail each round's confirmation and cancellation. */
    async mailsMissing() {
      const mails = await list('outbox');
      const sent = new Set(
        mails.map(({ subject, body }) => `${/[\da-f-]{36}/.exec(body)?.[0]} ${subject}`),
      );
      const byTitle = Map.groupBy(sent, (mail) => mail.slice(0, 36));
      return rounds.filter(({ posting }) => byTitle.get(posting.title)?.length !== 2).length;
    },

    async [Symbol.asyncDispose]() {
      [isStopping, failure] = [true, new Error('The test is over')];
      await writing;
    },
  };
}
