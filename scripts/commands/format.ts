import { attach } from '../process/run.ts';

export async function format(paths: string[]): Promise<void> {
  await attach({ argv: ['oxfmt', ...paths] });
}
