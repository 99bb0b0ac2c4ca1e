import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { allPages, ok } from '../../../../test/support/caller.ts';
import { VENUE } from '../../../../test/support/samples.ts';

test('two typings of a name are one employer', async ({ app }) => {
  await app.addVenue({ employerName: '株式会社ABCホテル' });
  expect(await app.addVenue({ employerName: '株式会社　ＡＢＣﾎﾃﾙ' })).toMatchObject({
    employerName: '株式会社ABCホテル',
  });
});

test('a swapped position is refused', async ({ app }) => {
  const { body } = await app.staff.post('/staff/venues', {
    ...VENUE,
    lat: VENUE.lng,
    lng: VENUE.lat,
  });
  expect(body.errors).toMatchObject([{ field: 'lat', code: 'outside_japan' }, { field: 'lng' }]);
});

test.for([{ prefecture: '14' }, { employerName: '別の会社' }])(
  '%o can change only until there is a posting',
  async (change, { app }) => {
    const venue = await app.addVenue();
    const save = (fields: object) =>
      app.staff.put(`/staff/venues/${venue.id}`, { ...venue, version: undefined, ...fields });

    expect((await save(change)).body).toMatchObject(change);
    await app.addPosting({ venueId: venue.id });
    expect((await save({})).body.code).toBe('venue_in_use');
  },
);

test('venues are found by part of the name, in which no character is special', async ({ app }) => {
  for (const name of ['カフェ 100%', 'ブックカフェ', 'カフェ 1000']) await app.addVenue({ name });
  const names = async (q: string) =>
    (await allPages(app.staff, `/staff/venues?limit=1&q=${encodeURIComponent(q)}`)).map(
      (venue) => venue.name,
    );

  expect(await names('かふぇ')).toEqual(['カフェ 100%', 'カフェ 1000', 'ブックカフェ']);
  expect(await names('100%')).toEqual(['カフェ 100%']);
  expect((await ok(app.staff.get('/staff/venues?q=nowhere'))).items).toEqual([]);
});
