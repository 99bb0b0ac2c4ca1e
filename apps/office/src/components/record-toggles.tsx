import type { StaffApplication } from '@single-shift/api-client';
import { isAbsence } from '@single-shift/rules';
import { setExcused, setRegular } from '../data/crew.ts';
import { useLanguage } from '../i18n/language.ts';
import { ActionButton } from '../ui/action-button.tsx';

const TEXT = {
  regular: { ja: '常連にする', en: 'Mark regular' },
  notRegular: { ja: '常連から外す', en: 'Unmark regular' },
  excuse: { ja: 'やむを得ない欠勤', en: 'Excuse' },
  count: { ja: '欠勤として数える', en: 'Count it again' },
};

/** What a past shift adds to a worker's record. */
export function RecordToggles({ application }: { application: StaffApplication }) {
  const { t } = useLanguage();
  const { id, status, excused, worker } = application;
  if (isAbsence(application)) {
    return (
      <ActionButton variant="default" run={() => setExcused(id, !excused)}>
        {t(excused ? TEXT.count : TEXT.excuse)}
      </ActionButton>
    );
  }
  if (status !== 'completed') return null;
  return (
    <ActionButton variant="default" run={() => setRegular(id, !worker.isRegular)}>
      {t(worker.isRegular ? TEXT.notRegular : TEXT.regular)}
    </ActionButton>
  );
}
