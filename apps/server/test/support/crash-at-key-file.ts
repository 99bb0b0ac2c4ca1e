// Preloaded into the program. A new key's file is written before the commit, and renamed after it.
import fs from 'node:fs/promises';

const { rename } = fs;

fs.rename = async (from, to) => {
  if (process.env.CRASH === 'after' && to.endsWith('data.key'))
    process.kill(process.pid, 'SIGKILL');
  await rename(from, to);
  if (process.env.CRASH === 'before' && to.includes('data.key'))
    process.kill(process.pid, 'SIGKILL');
};
