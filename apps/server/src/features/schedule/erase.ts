import type { Tx } from '../../platform/write.ts';

export async function eraseDeclarations({ db }: Tx, workerId: string): Promise<void> {
  await db.deleteFrom('otherJobs').where('workerId', '=', workerId).execute();
  await db.deleteFrom('freeTimes').where('workerId', '=', workerId).execute();
  await db.deleteFrom('schoolHolidays').where('workerId', '=', workerId).execute();
}
