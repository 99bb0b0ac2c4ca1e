import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { vi } from 'vitest';
import { freePort } from '../../../../scripts/setup/free-port.ts';
import { makeTrustedCertificate } from './certificate.ts';

const RECIPES = path.join(import.meta.dirname, '../../../../deploy/nginx');

/** What the machine's own nginx.conf would supply. */
const around = (site: string, folder: string) => `
  daemon off;
  master_process off;
  ${os.userInfo().uid === 0 ? 'user root;' : ''}
  pid ${folder}/pid;
  events {}
  http {
    access_log ${folder}/access.log;
    ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
      .map((kind) => `${kind}_temp_path ${folder}/${kind};`)
      .join('\n')}
    ${site}
  }`;

/** Runs the shipped configuration. Only its addresses, ports and folders are changed. */
export async function startNginx(recipe: 'one-server' | 'several-servers', origins: string[]) {
  if (!process.env.TEST_NGINX)
    throw new Error('These tests need nginx. Run them with: npm run test:long');

  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'single-shift-nginx-'));
  const [plainPort, port] = await Promise.all([freePort(), freePort()]);
  const hosts = origins.map((origin) => new URL(origin).host);
  const read = (name: string) => fs.readFile(path.join(RECIPES, `${name}.conf`), 'utf8');
  const site = `${await read(recipe)}\n${await read('site')}`
    .replaceAll(/(?<=^ +server )[^\s;]+/gm, () => hosts.shift() ?? '')
    .replaceAll(/(?<=^ +listen )[^\s;]+/gm, (own) => `127.0.0.1:${own === '80' ? plainPort : port}`)
    .replaceAll(/\/var\/log\/nginx|\/etc\/letsencrypt\/live\/single-shift/g, folder);

  const { key, cert } = await makeTrustedCertificate();
  const files = { 'privkey.pem': key, 'fullchain.pem': cert, 'nginx.conf': around(site, folder) };
  for (const [name, text] of Object.entries(files))
    await fs.writeFile(path.join(folder, name), text);

  const flags = ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'];
  const nginx = spawn(process.env.TEST_NGINX, flags, { stdio: 'inherit' });
  const exited = once(nginx, 'exit');
  const plainOrigin = `http://127.0.0.1:${plainPort}`;
  await vi.waitFor(() => fetch(plainOrigin, { redirect: 'manual' }), 20_000);

  const readLog = (name: string) => fs.readFile(path.join(folder, name), 'utf8');
  return {
    origin: `https://127.0.0.1:${port}`,
    plainOrigin,
    requests: async () =>
      (await readLog('single-shift.log'))
        .split('\n')
        .slice(0, -1)
        .map((line) => JSON.parse(line)),
    allLogs: async () =>
      (await Array.fromAsync(fs.glob('*.log', { cwd: folder }), readLog)).join(''),
    async [Symbol.asyncDispose]() {
      nginx.kill();
      await exited;
      await fs.rm(folder, { recursive: true });
    },
  };
}
