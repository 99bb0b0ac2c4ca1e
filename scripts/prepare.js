// `prepare` is the only script that npm runs before it packs a git URL, so it must build the
// package. But npm also runs it after every install in a checkout, which needs no package.
import { realpathSync } from 'node:fs';
import { dirname } from 'node:path';

const { npm_command: command = '', npm_config_local_prefix: project = '.' } = process.env;
const isForAnotherProject = realpathSync(project) !== dirname(import.meta.dirname);

if (isForAnotherProject || ['pack', 'publish'].includes(command)) await import('./launch.js');
