import type { Profile } from '@single-shift/rules';
import type { Tx } from '../../platform/write.ts';

const NOBODY: Profile = {
  familyName: '退会済み',
  givenName: '(deleted)',
  kana: '',
  birthDate: '1900-01-01',
  phone: '',
  gender: null,
  studentType: 'none',
  experienceTags: [],
  workStatus: 'unrestricted',
};

/** The row stays for the wage records that point at it, which carry their own copy of the name. */
export async function eraseProfile({ db }: Tx, workerId: string): Promise<void> {
  await db
    .updateTable('workers')
    .set({
      ...NOBODY,
      idStatus: 'none',
      suspendedUntil: null,
      suspensionReason: null,
      minorDocumentsChecked: false,
      cardExpiresOn: null,
      deleted: true,
    })
    .where('id', '=', workerId)
    .execute();
  await db.deleteFrom('workerSearchKeys').where('workerId', '=', workerId).execute();
}
