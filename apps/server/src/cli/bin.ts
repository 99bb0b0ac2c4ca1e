#!/usr/bin/env node
// The program starts here, in a file that any Node can parse.
import crypto from 'node:crypto';
import manifest from '../../../../package.json' with { type: 'json' };
import { NODE_FLAGS } from './node-flags.ts';

// Of all that the server needs from Node, its password hash is the newest.
if ('argon2' in crypto) {
  const { execPath, execArgv, argv, env } = process;
  // Node takes them only at its start.
  if (!NODE_FLAGS.every((flag) => execArgv.includes(flag)))
    process.execve?.(execPath, [execPath, ...NODE_FLAGS, ...execArgv, ...argv.slice(1)], env);
  await import('./main.ts');
} else {
  console.error(
    `Single Shift needs Node ${manifest.engines.node}, and this is Node ${process.versions.node}. ` +
      'Install a newer one (https://nodejs.org) and run the same command again.',
  );
  process.exitCode = 1;
}
