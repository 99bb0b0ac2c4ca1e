import { fieldName, formatPhone } from '@single-shift/words';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { IdTag } from '../../components/status-tags.tsx';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { useWorkers } from '../../data/workers.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { SearchBox } from '../../ui/filters.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';

const TEXT = {
  search: { ja: '氏名・フリガナ・電話・メールの先頭', en: 'Start of a name, kana, phone or email' },
  none: { ja: '該当するワーカーはいません。', en: 'No workers match.' },
};

export function WorkersPage() {
  const { t, language } = useLanguage();
  const { q } = useSearch({ from: '/workers' });
  const navigate = useNavigate({ from: '/workers' });
  return (
    <Page title={t(PAGES.workers)}>
      <SearchBox
        label={t(TEXT.search)}
        value={q}
        onChange={(text) => navigate({ search: { q: text }, replace: true })}
      />
      <Section>
        <PagedTable
          list={useWorkers(q)}
          empty={t(TEXT.none)}
          keyOf={(worker) => worker.id}
          columns={[
            { header: t(COMMON.worker), cell: (worker) => <WorkerCell worker={worker} /> },
            { header: fieldName('phone', language), cell: (worker) => formatPhone(worker.phone) },
            { header: fieldName('email', language), cell: (worker) => worker.email },
            { header: t(PAGES.identity), cell: (worker) => <IdTag status={worker.idStatus} /> },
          ]}
        />
      </Section>
    </Page>
  );
}
