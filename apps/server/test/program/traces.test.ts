import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { ok } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { addPayableWorker, approveAsPlanned, requestPayout, settle } from '../support/pay.ts';
import { BANK_ACCOUNT, PASSWORD } from '../support/samples.ts';

function filesHolding(folder, texts) {
  const files = fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile());
  return files.flatMap((entry) => {
    const file = path.join(entry.parentPath, entry.name);
    const bytes = fs.readFileSync(file);
    return texts.some((text) => bytes.includes(text)) ? path.relative(folder, file) : [];
  });
}

test("no byte of a deleted worker's details, or of anyone's position, stays in the data folder", async () => {
  await using installation = await install('embedded');
  const server = await installation.start();
  const agency = await installation.arranger(server);
  const worker = await addPayableWorker(agency, {}, { phone: '08055556666' });
  const booking = await worker.book(await agency.addPosting());
  await ok(worker.post(`/applications/${booking.id}/cancel`));
  await ok(worker.get('/postings?lat=35.123456&lng=139.654321'));
  const worked = await worker.book(await agency.addPosting());
  await server.setClockOffset(Date.parse(worked.posting.endsAt) - Date.now());
  await approveAsPlanned(agency, worked);
  await ok(settle(agency, await ok(requestPayout(worker)), 'paid'));
  await expect
    .poll(async () => (await ok(agency.staff.get('/staff/outbox'))).items)
    .toHaveLength(4);
  // A start samples every table for the planner, which is one more place for a copy.
  await server.stop();
  const restarted = await installation.start();
  const details = [worker.email, '08055556666', BANK_ACCOUNT.number];
  expect(filesHolding(installation.dataDir, details)).not.toEqual([]);
  expect(filesHolding(installation.dataDir, ['35.123456'])).toEqual([]);

  await ok(worker.at(restarted.origin).delete('/me', { password: PASSWORD }));

  await expect.poll(() => filesHolding(installation.dataDir, details)).toEqual([]);
});
