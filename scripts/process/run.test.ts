import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { capture, probe } from './run.ts';

test("a failure carries the program's output and exit code", async () => {
  await expect(capture({ argv: ['sh', '-c', 'echo broken >&2; exit 3'] })).rejects.toThrow(
    /^broken\n.*exit code 3/,
  );
});

test('probing for a program that is not there answers undefined', async () => {
  expect(await probe({ argv: ['single-shift-no-such-program'] })).toBeUndefined();
});

test.each(['SIGINT', 'SIGTERM'])('%s ends a program that runs behind a shell', async (signal) => {
  const endless = `node -e 'console.log(String(process.pid)); setInterval(() => {}, 1000)'; true`;
  const script = `
    import { attach } from '${import.meta.dirname}/run.ts';
    await attach({ argv: ['sh', '-c', process.argv[1]] });
  `;
  const runner = spawn(process.execPath, ['--input-type=module', '--eval', script, endless]);
  const [printedPid] = await once(runner.stdout, 'data');

  runner.kill(signal);
  await once(runner, 'exit');

  expect(() => process.kill(Number(printedPid), 0)).toThrow('ESRCH');
});
