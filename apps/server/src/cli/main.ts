import fs from 'node:fs';
import path from 'node:path';
import { STAFF_ROLES } from '@single-shift/rules';
import { Command, Option } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };
import { type Config, readConfig } from '../platform/config.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { demoEdition, realEdition } from './editions.ts';
import { operate } from './operate.ts';
import type { OperationRequest } from './operations.ts';
import { readPassword } from './read-password.ts';
import { serve } from './serve.ts';

const MAIN_SETTINGS = `
Main settings (docs/running.md has them all):
  PORT, HOST     where to listen (default: 3000, 127.0.0.1)
  DATA_DIR       the data folder (default: data)
  DATABASE_URL   a PostgreSQL server (default: a database embedded in DATA_DIR)`;

const program = new Command('single-shift')
  .description('One-off hospitality shifts. Settings come from the environment.')
  .version(manifest.version)
  .option('--demo', "use the demo's data")
  .addHelpText('after', MAIN_SETTINGS)
  .configureHelp({ showGlobalOptions: true });

/** Reads the settings and moves into the data folder, which only its owner may read. */
function enterDataFolder({ demo } = program.opts<{ demo?: boolean }>()): Config {
  const config = readConfig(process.env, { demo });
  try {
    fs.mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
    process.chdir(config.dataDir);
  } catch (error) {
    throw new OperatorError(`Cannot use DATA_DIR: ${String(error)}`);
  }
  return config;
}

async function run(command: OperationRequest['command'], input: object = {}): Promise<void> {
  const { ok, output } = await operate(enterDataFolder(), { ...input, command });
  (ok ? console.log : console.error)(output);
  process.exitCode = ok ? 0 : 1;
}

const roleOption = () => new Option('--role <role>').choices(STAFF_ROLES).makeOptionMandatory();

program
  .command('demo')
  .description('run the whole system with sample data')
  .action(() => serve(enterDataFolder({ demo: true }), demoEdition));

program
  .command('serve')
  .description('run the whole system for real use')
  .action(() => serve(enterDataFolder(), realEdition));

const staff = program.command('staff').description('manage staff accounts');

staff
  .command('add')
  .description('add a staff account; the password comes from a prompt or standard input')
  .requiredOption('--email <email>')
  .addOption(roleOption())
  .option('--name <name>', 'as the audit log shows it (default: the start of the email)')
  .action(async (options: { email: string }) =>
    run('staff add', {
      name: options.email.split('@')[0],
      ...options,
      password: await readPassword(),
    }),
  );

staff
  .command('reset-totp')
  .description("remove an account's authenticator and recovery codes, as when its phone is lost")
  .requiredOption('--email <email>')
  .action((options: object) => run('staff reset-totp', options));

program
  .command('token')
  .description('manage API tokens')
  .command('add')
  .description('print a new bearer token for the staff API')
  .requiredOption('--name <name>')
  .addOption(roleOption())
  .action((options: object) => run('token add', options));

program
  .command('check')
  .description('check the stored data against the invariants')
  .action(() => run('check'));

program
  .command('backup <file>')
  .description('write the database and the files to FILE, and a generated key to FILE.key')
  .action((file: string) => run('backup', { file: path.resolve(file) }));

program
  .command('restore <file>')
  .description('fill an empty installation from a backup')
  .action((file: string) => run('restore', { file: path.resolve(file) }));

program
  .command('key')
  .description('manage the encryption key')
  .command('rotate')
  .description('encrypt everything again under a new key: NEW_DATA_KEY, or a generated one')
  .action(() => run('key rotate', { newKey: readConfig(process.env).newDataKey }));

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof OperatorError) program.error(error.message);
  throw error;
});
