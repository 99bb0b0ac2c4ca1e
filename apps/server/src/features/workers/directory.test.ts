import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { allPages, ok } from '../../../test/support/caller.ts';
import { PROFILE } from '../../../test/support/samples.ts';

test('staff find a worker by the start of a name, kana, phone or email', async ({ app }) => {
  const ken = await app.addWorker({
    familyName: '髙橋',
    givenName: '健',
    kana: 'タカハシ ケン',
    phone: '08000005678',
  });
  const takako = await app.addWorker({
    familyName: '高田',
    givenName: '貴子',
    kana: 'タカダ タカコ',
  });
  const find = async (q: string) =>
    (await allPages(app.staff, `/staff/workers?limit=1&q=${encodeURIComponent(q)}`)).map(
      (worker) => worker.id,
    );

  for (const q of ['髙橋 健', '健', 'けん', 'ﾀｶﾊｼ ｹ', '０８０-0000', ken.email.toUpperCase()]) {
    expect(await find(q), q).toEqual([ken.id]);
  }
  expect(await find('たか')).toEqual([takako.id, ken.id]);
  expect(await find('%')).toEqual([]);
  expect(await find('')).toEqual([takako.id, ken.id]);

  await ok(ken.put('/me/profile', PROFILE));
  expect(await find('髙橋')).toEqual([]);
  expect(await ok(app.staff.get(`/staff/workers/${ken.id}`))).toMatchObject({
    email: ken.email,
    familyName: '佐藤',
  });
});
