import type { StaffApplication } from '@single-shift/api-client';
import { ADULT_AGE, ageOn, type Day, dayOf, fullName } from '@single-shift/rules';
import { dotted } from '@single-shift/words';
import { useNow } from '../data/clock.ts';
import { useLanguage } from '../i18n/language.ts';
import { TextLink } from '../ui/links.tsx';
import { TwoLines } from '../ui/page.tsx';
import { Tag } from '../ui/tag.tsx';

export const yearsOld = (age: number) => ({ ja: `${age}歳`, en: `Age ${age}` });

const VISAS = {
  hour_limited: { ja: '週28時間', en: '28 h a week' },
  other_visa: { ja: '在留資格', en: 'Visa' },
};

interface Props {
  worker: Pick<
    StaffApplication['worker'],
    'id' | 'familyName' | 'givenName' | 'kana' | 'birthDate' | 'workStatus'
  >;
  /** The day on which the worker's age matters. */
  on?: Day;
}

export function WorkerCell({ worker, on }: Props) {
  const { t } = useLanguage();
  const now = useNow();
  const age = ageOn(worker.birthDate, on ?? dayOf(now));
  const limits = dotted(
    age < ADULT_AGE && t(yearsOld(age)),
    worker.workStatus !== 'unrestricted' && t(VISAS[worker.workStatus]),
  );
  return (
    <TwoLines under={worker.kana}>
      <TextLink to="/workers/$id" params={{ id: worker.id }}>
        {fullName(worker)}
      </TextLink>{' '}
      {limits && <Tag tone="notice">{limits}</Tag>}
    </TwoLines>
  );
}
