import { APPLICATION_STATUSES } from '@single-shift/rules';
import { APPLICATION_STATUS_LABELS } from '@single-shift/words';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { ApplicationTable } from '../../components/application-table.tsx';
import { useApplications } from '../../data/applications.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FilterChips } from '../../ui/filters.tsx';
import { Page, Section } from '../../ui/page.tsx';

const NONE = { ja: 'この状態の応募はありません。', en: 'No applications have this status.' };

export function ApplicantsPage() {
  const { t } = useLanguage();
  const { status = 'applied' } = useSearch({ from: '/applicants' });
  const navigate = useNavigate({ from: '/applicants' });
  return (
    <Page title={t(PAGES.applicants)}>
      <FilterChips
        options={APPLICATION_STATUSES}
        labelOf={(each) => t(APPLICATION_STATUS_LABELS[each])}
        value={status}
        onChange={(each) => navigate({ search: { status: each } })}
      />
      <Section>
        <ApplicationTable list={useApplications({ status, limit: 100 })} empty={t(NONE)} />
      </Section>
    </Page>
  );
}
