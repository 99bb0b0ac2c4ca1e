import { prefectureName } from '@single-shift/words';
import { useState } from 'react';
import { PagedList } from '../../components/paged-list';
import { Screen } from '../../components/screen';
import { useFilters } from '../../data/postings';
import { useTrainingSessions } from '../../data/training';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { GraduationCapIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { Segments } from '../../ui/segments';
import { SessionCard } from './session-card';

const TEXT = {
  mine: { ja: '予約・受講済み', en: 'Yours' },
  none: { ja: '予定されている研修はありません', en: 'No sessions are planned' },
  noneBooked: { ja: '予約した研修はありません', en: 'You have not booked a session' },
};

export function TrainingScreen() {
  const { t, language } = useLanguage();
  const { prefecture } = useFilters();
  const lists = prefecture ? (['near', 'all', 'mine'] as const) : (['all', 'mine'] as const);
  const [list, setList] = useState<'near' | 'all' | 'mine'>(lists[0]);
  const sessions = useTrainingSessions(
    { near: { prefecture }, all: {}, mine: { mine: true } }[list],
  );
  const labels = {
    near: prefectureName(prefecture ?? '', language),
    all: t(COMMON.allPrefectures),
    mine: t(TEXT.mine),
  };
  return (
    <Screen list title={t(COMMON.training)} source={sessions}>
      <PagedList
        query={sessions}
        keyOf={(session) => session.id}
        header={
          <Segments
            options={lists}
            labelOf={(each) => labels[each]}
            value={list}
            onChange={setList}
          />
        }
        empty={
          <Placeholder
            icon={GraduationCapIcon}
            title={t(list === 'mine' ? TEXT.noneBooked : TEXT.none)}
          />
        }
      >
        {(session) => <SessionCard session={session} />}
      </PagedList>
    </Screen>
  );
}
