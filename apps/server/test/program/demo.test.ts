import { addDays, DAY_MS, dayOf, workerMayCancel } from '@single-shift/rules';
import { expect, test } from 'vitest';
import { openSystem } from '../../src/cli/open-system.ts';
import { topUpSampleData } from '../../src/demo/index.ts';
import { allPages, ok, signedIn } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { query } from '../support/postgres.ts';
import { QUIET_CONFIG } from '../support/template.ts';

const signIn = (origin: string, handle: string) =>
  signedIn(origin, { email: `${handle}@example.com`, password: 'demo-password' });

test(
  'the demo has an account in the start state of each check, apart from real data',
  { timeout: 120_000 },
  async () => {
    await using installation = await install('postgres');
    const { origin, output } = await installation.start('demo');
    const [newcomer, haruto, hanako] = [
      await signIn(origin, 'new'),
      await signIn(origin, 'haruto'),
      await signIn(origin, 'hanako'),
    ];
    const postings = await allPages(haruto, '/postings?limit=100');
    const titled = (title: string) => postings.find((posting) => posting.title === title);
    const { items: booked } = await ok(hanako.get('/applications?section=confirmed'));

    expect(output.join('\n')).toContain('hanako@example.com');
    expect(postings.length).toBeGreaterThan(300);
    expect(await ok(newcomer.get('/me'))).toMatchObject({ hasProfile: false });
    expect(
      await ok(haruto.post('/applications', { postingId: titled('記念パーティーの配膳').id })),
    ).toMatchObject({ posting: { status: 'full' } });
    expect(
      (await hanako.post('/applications', { postingId: titled('午後の披露宴のサービス').id })).body
        .code,
    ).toBe('overlap');
    expect(
      booked.map(({ posting, changed }) => [
        workerMayCancel(posting.startsAt, new Date()),
        changed,
      ]),
    ).toEqual([
      [false, false],
      [true, false],
      [true, true],
    ]);
    const offers = [hanako, await signIn(origin, 'yui')].map((worker) =>
      ok(worker.get('/earnings/summary')),
    );
    expect(await Promise.all(offers)).toMatchObject([
      { today: { netYen: 8400, refusal: { code: 'identity_required' } } },
      { today: { netYen: 8400, refusal: null } },
    ]);
    expect(await installation.run('check --demo')).toMatchObject({ code: 0 });
    expect(
      await query(
        installation.databaseUrl,
        "select tablename from pg_tables where schemaname = 'public'",
      ),
    ).toEqual([]);
  },
);

test(
  'a later start tops the sample data up, and an immediate one adds nothing',
  { timeout: 120_000 },
  async () => {
    await using installation = await install('postgres');
    const system = await openSystem({
      ...QUIET_CONFIG,
      dataDir: installation.dataDir,
      databaseUrl: installation.databaseUrl,
    });
    const topUpAt = async (now: Date) => {
      await topUpSampleData({ ...system.services, clock: () => now });
      return (
        await query(
          installation.databaseUrl,
          'select count(*), max(date)::text as last from postings',
        )
      )[0];
    };
    const [today, later] = [new Date(), new Date(Date.now() + 10 * DAY_MS)];

    const first = await topUpAt(today);
    expect(await topUpAt(today)).toEqual(first);
    expect((await topUpAt(later)).last).toBe(addDays(dayOf(later), 20));
    await system.close();
  },
);
