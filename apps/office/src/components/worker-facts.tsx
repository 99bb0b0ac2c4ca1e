import type { Worker } from '@single-shift/api-client';
import { ageOn, dayOf, fullName } from '@single-shift/rules';
import {
  describeAccount,
  dotted,
  fieldName,
  formatFullDay,
  formatPhone,
  GENDER_LABELS,
  STUDENT_TYPE_LABELS,
  WORK_STATUS_LABELS,
} from '@single-shift/words';
import { useNow } from '../data/clock.ts';
import { useBankAccount } from '../data/workers.ts';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { Facts } from '../ui/page.tsx';
import { Callout } from '../ui/tag.tsx';
import { describeTags } from './experience-cell.tsx';
import { yearsOld } from './worker-cell.tsx';

const TEXT = {
  none: { ja: '未登録', en: 'None yet' },
  unapproved: {
    ja: '口座は未承認です。名義がプロフィールと違うか、パスワードの再設定から7日以内に登録されました。',
    en: 'The account is not approved: its holder differs from the profile, or it was saved within 7 days of a password reset.',
  },
};

export function WorkerFacts({ worker, columns }: { worker: Worker; columns?: number }) {
  const { t, language } = useLanguage();
  const now = useNow();
  const bank = useBankAccount(worker.id).data;
  const name = (field: string) => fieldName(field, language);
  return (
    <>
      <Facts
        columns={columns}
        facts={[
          [name('name'), `${fullName(worker)}\n${worker.kana}`],
          [
            name('birthDate'),
            dotted(
              formatFullDay(worker.birthDate, language),
              t(yearsOld(ageOn(worker.birthDate, dayOf(now)))),
            ),
          ],
          [name('gender'), worker.gender && t(GENDER_LABELS[worker.gender])],
          [name('phone'), formatPhone(worker.phone)],
          [name('email'), worker.email],
          [name('studentType'), t(STUDENT_TYPE_LABELS[worker.studentType])],
          [name('workStatus'), t(WORK_STATUS_LABELS[worker.workStatus])],
          [name('experienceTags'), describeTags(worker.experienceTags, language)],
          [
            t(COMMON.bankAccount),
            bank &&
              (bank.account
                ? `${describeAccount(bank.account, language)}\n${bank.account.holderKana}`
                : t(TEXT.none)),
          ],
        ]}
      />
      {bank?.account?.needsApproval && <Callout tone="notice">{t(TEXT.unapproved)}</Callout>}
    </>
  );
}
