import { expect, test } from 'vitest';
import { killUnderWrites } from '../support/kills.ts';

const KILLS = 100;

test.for(['embedded', 'postgres'] as const)(
  `${KILLS} kills under writes lose nothing on %s, and every job runs`,
  async (database) => {
    await using killed = await killUnderWrites(database, KILLS);
    const { installation, writers } = killed;
    await killed.revive();

    await writers.expectNothingLostOrDoubled();
    // A job that died with its process is taken up again after two minutes.
    await expect.poll(writers.mailsMissing, { timeout: 600_000, interval: 5000 }).toBe(0);
    expect(await installation.run('check')).toMatchObject({ code: 0 });

    const { acknowledged, unanswered } = writers.seen;
    console.log(
      `${database}: ${acknowledged} writes acknowledged, ${unanswered} cut off and retried`,
    );
    expect(unanswered).toBeGreaterThan(KILLS);
  },
);
