import { inDays } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import { apply, button, card, returnToApp, signIn, text } from './steps.ts';

test('a full shift is waited for, offered and taken, and then stands in the calendar and its feed', async ({
  page,
  agency,
  request,
}) => {
  const posting = await agency.addPosting({
    title: 'Worth the wait',
    slots: 1,
    autoConfirm: 'all',
  });
  const holder = await agency.addWorker();
  const { id } = await holder.apply(posting.id);
  await signIn(page, await agency.addWorker());
  await page.goto(`/app/postings/${posting.id}`);

  await expect(button(page, 'Apply for this shift')).toBeDisabled();
  await button(page, 'Join the waitlist').click();
  await expect(text(page, 'You are number 1 on the waitlist.')).toBeVisible();
  await holder.api.POST('/applications/{id}/cancel', { params: { path: { id } } });
  await page.goto('/app/notifications');
  await expect(async () => {
    await returnToApp(page);
    await card(page, 'A slot has freed for you').click({ timeout: 1000 });
  }).toPass();
  await expect(text(page, 'A slot is held for you until')).toBeVisible();
  await apply(page);
  await button(page, 'Go to My shifts').click();

  await button(page, 'Calendar').click();
  if (posting.date.slice(0, 7) !== inDays(0).slice(0, 7)) await button(page, 'Next month').click();
  await button(page, /· Confirmed$/).click();
  await expect(card(page, 'Worth the wait')).toBeVisible();
  await button(page, 'Make a link').click();
  const address = await text(page, /shifts\.ics$/).innerText();
  expect(await (await request.get(address)).text()).toContain('Worth the wait');
  await button(page, 'Revoke the link').click();
  await expect(button(page, 'Make a link')).toBeVisible();
  expect((await request.get(address)).status()).toBe(404);
});

test('an offer leads My shifts whichever section is open, and is not passed on by one slip', async ({
  page,
  agency,
}) => {
  const posting = await agency.addPosting({ slots: 1 });
  const [holder, worker] = [await agency.addWorker(), await agency.addWorker()];
  const { id } = await holder.apply(posting.id);
  await worker.api.POST('/postings/{id}/waitlist', { params: { path: { id: posting.id } } });
  await holder.api.POST('/applications/{id}/withdraw', { params: { path: { id } } });
  const places = async () => (await worker.api.GET('/waitlist')).data.items;
  await expect.poll(places).toMatchObject([{ place: 0 }]);
  await signIn(page, worker);
  await page.goto('/app/shifts?section=confirmed');

  await expect(button(page, 'See it and apply')).toBeVisible();
  await button(page, 'Pass it on').click();
  expect(await places()).toHaveLength(1);
  await button(page, 'Yes, give it up').click();
  await expect.poll(places).toEqual([]);
});
