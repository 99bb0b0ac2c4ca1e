import { dayOf } from '@single-shift/rules';
import { BreachTags } from '../../components/breach-tags.tsx';
import { PostingCell } from '../../components/posting-cell.tsx';
import { PostingTable } from '../../components/posting-table.tsx';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { useNow } from '../../data/clock.ts';
import { useBreaches } from '../../data/lawful-work.ts';
import { usePostings } from '../../data/postings.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';

const TEXT = {
  overtaken: { ja: '最低賃金を下回る求人', en: 'Postings under a new minimum wage' },
  noneOvertaken: {
    ja: 'すべての求人が最低賃金以上です。',
    en: 'Every posting pays at least the minimum.',
  },
  breaches: {
    ja: '上限を超えた勤務（全額支払済み・支払予定）',
    en: 'Hours that broke a limit, and are paid in full',
  },
  limit: { ja: '内容', en: 'Limit' },
  noBreaches: {
    ja: '上限を超えた勤務はありません。',
    en: 'No recorded hours have broken a limit.',
  },
};

export function Flags() {
  const { t } = useLanguage();
  return (
    <>
      <Section title={t(TEXT.overtaken)}>
        <PostingTable
          list={usePostings({ overtaken: true, dateFrom: dayOf(useNow()) })}
          empty={t(TEXT.noneOvertaken)}
        />
      </Section>
      <Section title={t(TEXT.breaches)}>
        <PagedTable
          list={useBreaches()}
          empty={t(TEXT.noBreaches)}
          keyOf={({ application }) => application.id}
          columns={[
            {
              header: t(COMMON.worker),
              cell: ({ application: { worker, posting } }) => (
                <WorkerCell worker={worker} on={posting.date} />
              ),
            },
            {
              header: t(COMMON.shift),
              cell: ({ application }) => (
                <PostingCell posting={application.posting} to="/attendance/$id" />
              ),
            },
            { header: t(TEXT.limit), cell: ({ breaches }) => <BreachTags breaches={breaches} /> },
          ]}
        />
      </Section>
    </>
  );
}
