import { ok } from './caller.ts';
import { submitId } from './pay.ts';
import { exchange, givePoints, sendVideo } from './points.ts';
import { BANK_ACCOUNT } from './samples.ts';

export const GIFT_CODE = 'GIFT-7Q2M-XK4P';

export async function giveCode({ staff }, worker, code = GIFT_CODE) {
  await givePoints(staff, worker, 500);
  return staff.post(`/staff/exchanges/${(await ok(exchange(worker))).id}/fulfil`, { code });
}

/** Stores one of each thing that is encrypted or a file. What it returns reads them from a server. */
export async function storeSecrets(app) {
  const worker = await app.addWorker();
  await submitId(worker);
  await ok(worker.put('/me/bank-account', BANK_ACCOUNT));
  await ok(giveCode(app, worker));
  const booking = await worker.book(await app.addPosting());
  await ok(worker.post(`/applications/${booking.id}/reports`, { kind: 'injury', body: 'やけど' }));
  const [report] = (await ok(app.staff.get('/staff/reports'))).items;
  const video = await ok(sendVideo(app.staff));

  return async ({ origin }) => ({
    photo: (
      await ok(app.staff.at(origin).get(`/staff/identity/${worker.id}/photos/front`))
    ).toString('hex'),
    video: (await ok(worker.at(origin).get(`/videos/${video.id}/file.mp4`))).toString('hex'),
    exchanges: await ok(worker.at(origin).get('/exchanges')),
    report: await ok(app.staff.at(origin).get(`/staff/reports/${report.id}`)),
  });
}
