import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { addDays, instantAt } from '@single-shift/rules';
import type { App } from './app.ts';
import { type Caller, ok } from './caller.ts';
import { BANK_ACCOUNT, PHOTO_FILE } from './samples.ts';

type Arranger = Pick<App, 'staff' | 'addWorker' | 'addPosting'>;
export type Worker = Awaited<ReturnType<App['addWorker']>>;

export const putPhoto = (worker: Caller, url: string, bytes: Uint8Array) =>
  worker.put(new URL(url).pathname, bytes, { 'content-type': 'image/jpeg' });

export async function submitId(worker: Caller, docType = 'passport') {
  const { urls } = await ok(worker.post('/identity/uploads', { docType }));
  for (const url of Object.values<string>(urls))
    await ok(putPhoto(worker, url, await fs.readFile(PHOTO_FILE)));
  return ok(worker.post('/identity', { docType }));
}

/** Verified, with a bank account. */
export async function addPayableWorker(app: Arranger, account = {}, profile = {}) {
  const worker = await app.addWorker(profile);
  await submitId(worker);
  await ok(worker.put('/me/bank-account', { ...BANK_ACCOUNT, ...account }));
  await ok(app.staff.post(`/staff/identity/${worker.id}/verify`));
  return worker;
}

export const hoursOn = (date: string, from: string, to: string, breakMinutes = 0) => ({
  checkIn: `${date}T${from}`,
  checkOut: `${date}T${to}`,
  breakMinutes,
});

export function approveAsPlanned(
  app: Arranger,
  { id, posting }: { id: string; posting: Record<string, unknown> },
) {
  const { startsAt: checkIn, endsAt: checkOut, breakMinutes } = posting;
  return ok(
    app.staff.post(`/staff/applications/${id}/approve`, { checkIn, checkOut, breakMinutes }),
  );
}

/** Books a shift that is now past, and approves it as planned. By default it pays ¥7,000. */
export async function work(
  app: App,
  worker: Worker,
  posting: Record<string, unknown> & { date: string },
) {
  const now = app.now();
  app.setTime(instantAt(addDays(posting.date, -1)));
  const booking = await worker.book(await app.addPosting(posting));
  app.setTime(now);
  await approveAsPlanned(app, booking);
  const act = (action: string, body: object) =>
    app.staff.post(`/staff/applications/${booking.id}/${action}`, {
      reason: '確認しました',
      ...body,
    });
  return {
    ...booking,
    act,
    correct: (from: string, to: string) => act('correct', hoursOn(posting.date, from, to)),
  };
}

export const requestPayout = (worker: Caller, body = {}, key: string = randomUUID()) =>
  worker.post('/payouts', body, { 'idempotency-key': key });

export const settle = (app: Arranger, payout: { id: string }, action: string, body = {}) =>
  app.staff.post(`/staff/payouts/${payout.id}/${action}`, { reason: '口座番号の誤り', ...body });

export const payStatuses = async (worker: Caller) =>
  (await ok(worker.get('/earnings'))).items.map(
    (earning: { payStatus: string }) => earning.payStatus,
  );
