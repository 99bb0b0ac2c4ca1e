import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

export const CHECKOUT = path.join(import.meta.dirname, '../..');

export const execute = promisify(execFile);

/** A user's PATH, with this Node first and none of the checkout's tools. */
export const pathWith = (node: string): string =>
  [path.dirname(node), ...process.env.PATH!.split(path.delimiter)]
    .filter((folder) => !folder.includes('node_modules'))
    .join(path.delimiter);

const npm = (args: string[], cwd: string) =>
  execute('npm', args, {
    cwd,
    env: { ...process.env, PATH: pathWith(process.env.INSTALLING_NODE ?? process.execPath) },
  });

/** Each prepares a source in the empty `folder`, and gives what to pass to `npm install`. */
const SOURCES = {
  async tarball(folder: string) {
    await npm(['pack', '--pack-destination', folder], CHECKOUT);
    return path.join(folder, fs.readdirSync(folder)[0]);
  },

  /** A repository of its own, so that work not yet committed is tested too. */
  async git(folder: string) {
    const git = (...args: string[]) =>
      execute('git', [`--git-dir=${folder}`, ...args], { cwd: CHECKOUT });
    const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
    await git('init', '--bare');
    await git('--work-tree=.', 'add', '--all');
    await git('--work-tree=.', ...author, 'commit', '--no-gpg-sign', '--no-verify', '-m', 'Test');
    return `git+${pathToFileURL(folder).href}`;
  },
};

export type Source = keyof typeof SOURCES;

/** Installs the package in a new, empty folder under `scratch`, and gives that folder. */
export async function install(source: Source, scratch: string): Promise<string> {
  const sourceFolder = path.join(scratch, 'source');
  const folder = path.join(scratch, 'agency');
  for (const each of [sourceFolder, folder]) fs.mkdirSync(each);
  // The prefix keeps npm from settling on a node_modules that it finds further up.
  await npm(['install', '--prefix', folder, await SOURCES[source](sourceFolder)], folder);
  return folder;
}
