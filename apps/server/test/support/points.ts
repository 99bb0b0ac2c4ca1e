import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { ok } from './caller.ts';
import { VIDEO_FILE } from './samples.ts';

export const sendVideo = (
  staff: Caller,
  points = 10,
  file = fs.readFileSync(VIDEO_FILE),
  headers = {},
) =>
  staff.post(`/staff/videos?title=Tray&points=${points}`, file, {
    'content-type': 'application/octet-stream',
    ...headers,
  });

export const givePoints = (staff: Caller, worker: { id: string }, delta: number) =>
  ok(staff.post(`/staff/workers/${worker.id}/points`, { delta, reason: 'お礼' }));

export const exchange = (worker: Caller, points = 500, key: string = randomUUID()) =>
  worker.post('/exchanges', { points }, { 'idempotency-key': key });

export const balanceOf = async (worker: Caller) => (await ok(worker.get('/points'))).balance;
