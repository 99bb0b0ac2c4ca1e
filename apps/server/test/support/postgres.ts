import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

export async function query(url: string, text: string) {
  const client = new Client(url);
  await client.connect();
  const { rows } = await client.query(text).finally(() => client.end());
  return rows;
}

/** A new database on the throwaway server that the test command starts. Returns its address. */
export async function createDatabase(templateUrl?: string): Promise<string> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl)
    throw new Error('These tests need PostgreSQL. Run them with: npm run test:server');

  const name = `test_${randomBytes(8).toString('hex')}`;
  const template = templateUrl ? new URL(templateUrl).pathname.slice(1) : 'template0';
  await query(serverUrl, `create database ${name} template ${template}`);
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}
