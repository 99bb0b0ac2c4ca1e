import { expect, test } from 'vitest';
import { bearer, callerAt, ok } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { PASSWORD } from '../support/samples.ts';
import { setUpAuthenticator } from '../support/staff.ts';

const ADD_ADMIN = 'staff add --email Boss@example.com --role admin';

test.for(['embedded', 'postgres'] as const)(
  'on the %s database, an operator gets from nothing to a working office',
  async (database) => {
    await using installation = await install(database);
    const server = await installation.start();
    const visitor = callerAt(server.origin);
    await expect.poll(() => server.output.join('\n')).toContain('staff add --email');

    expect(await installation.run(ADD_ADMIN, { input: 'short' })).toMatchObject({
      code: 1,
      stderr: 'Password must be at least 8 characters.\n',
    });
    expect(await installation.run(ADD_ADMIN, { input: `${PASSWORD}\n` })).toMatchObject({
      code: 0,
    });
    const { stdout } = await installation.run('token add --name Rota --role coordinator');

    expect(stdout).toMatch(/^[\w-]{43}\n$/);
    expect(await ok(visitor.get('/staff/me', bearer(stdout.trim())))).toMatchObject({
      name: 'Rota',
      role: 'coordinator',
    });
    const boss = { email: 'boss@example.com', password: PASSWORD };
    const { cookie } = await setUpAuthenticator(visitor, boss);
    expect(await ok(visitor.get('/staff/me', { cookie }))).toMatchObject({ role: 'admin' });
    await installation.run('staff reset-totp --email Boss@example.com');
    expect((await visitor.post('/staff/auth/signin', boss)).body.code).toBe(
      'authenticator_required',
    );
    expect(await installation.run('check')).toMatchObject({ code: 0 });
    expect(await server.stop('SIGINT')).toBe(0);
  },
);

test.for([
  { PORT: 'eighty' },
  { DATABASE_URL: 'mysql://localhost/shifts' },
  { DATA_DIR: '/dev/null/data' },
  { TRUSTED_PROXIES: 'the-proxy' },
])('the bad setting %o stops the start by name', async (more) => {
  await using installation = await install('embedded');
  const { code, stderr } = await installation.run('serve', { more });

  expect(code).toBe(1);
  expect(stderr).toMatch(new RegExp(`^.*${Object.keys(more).join('')}.*\n$`));
});
