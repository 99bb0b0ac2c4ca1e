import { expect } from 'vitest';
import { z } from 'zod';
import { done, emptyReply, route } from '../../src/platform/http/route.ts';
import { refused } from '../../src/platform/problem.ts';
import { setScene } from '../spoiling/scene.ts';
import { spoilEveryRoute } from '../spoiling/spoil.ts';
import { test } from '../support/app.ts';

test(
  'a sample of spoiled requests gives no 500 and no partial write',
  { timeout: 300_000 },
  async ({ app }) => {
    const { faults, unmet, routes } = await spoilEveryRoute(app, await setScene(app), {
      share: 0.08,
    });

    expect(faults).toEqual([]);
    expect(
      unmet.length / routes,
      `Give these a subject in scene.ts:\n${unmet.join('\n')}`,
    ).toBeLessThan(0.1);
  },
);

test('a careless route is found out', async ({ app }) => {
  const careless = route({
    method: 'POST',
    url: '/careless',
    summary: 'Stores any text, outside a write, and may refuse afterwards',
    access: 'public',
    body: z.object({ text: z.string() }),
    reply: emptyReply,
    async handle({ db }, { body: { text } }) {
      await db.updateTable('agency').set({ name: text }).execute();
      if (text === ' ') throw refused({ code: 'closed' });
      return done();
    },
  });
  const scene = { callers: { public: [{}] }, ids: { employers: [] }, valueSets: [{}] };

  const { faults } = await spoilEveryRoute(app, scene, {
    features: [{ name: 'test', routes: [careless] }],
  });

  expect(faults).toContain(
    "POST /careless with body.text ' ' is refused, yet changes public.agency",
  );
  expect(faults).toContainEqual(expect.stringContaining("body.text 'a\\x00b' gives 500"));
});
