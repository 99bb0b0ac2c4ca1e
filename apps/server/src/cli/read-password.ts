import { text } from 'node:stream/consumers';
import promptForPassword from '@inquirer/password';

/** Never an argument, which the shell's history and the process list would keep. */
export async function readPassword(): Promise<string> {
  if (process.stdin.isTTY)
    return promptForPassword({ message: 'Password', mask: true }, { output: process.stderr });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}
