import type { AuditEntry } from '@single-shift/api-client';
import { formatInstant } from '@single-shift/words';
import { useAuditLog } from '../../data/agency.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { TextLink } from '../../ui/links.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { ACTION_LABELS } from './audit-actions.ts';
import { subjectPageOf } from './audit-subjects.ts';

const TEXT = {
  who: { ja: '担当', en: 'Who' },
  what: { ja: '内容', en: 'What' },
  subject: { ja: '対象のID', en: 'Subject' },
  operator: { ja: 'コマンドライン', en: 'Command line' },
  none: { ja: '記録はまだありません。', en: 'Nothing has been recorded yet.' },
};

function Subject({ entry: { action, subjectId: id } }: { entry: AuditEntry }) {
  const page = subjectPageOf(action);
  return (
    <small>
      {page ? (
        <TextLink to={page} params={{ id }} fw={400}>
          {id}
        </TextLink>
      ) : (
        id
      )}
    </small>
  );
}

export function AuditPage() {
  const { t, language } = useLanguage();
  return (
    <Page title={t(PAGES.audit)}>
      <Section>
        <PagedTable
          list={useAuditLog()}
          empty={t(TEXT.none)}
          keyOf={(entry) => entry.id}
          columns={[
            { header: t(COMMON.when), cell: (entry) => formatInstant(entry.createdAt, language) },
            { header: t(TEXT.who), cell: (entry) => entry.staffName ?? t(TEXT.operator) },
            {
              header: t(TEXT.what),
              cell: ({ action }) => ACTION_LABELS[action]?.[language] ?? action,
            },
            { header: t(TEXT.subject), cell: (entry) => <Subject entry={entry} /> },
          ]}
        />
      </Section>
    </Page>
  );
}
