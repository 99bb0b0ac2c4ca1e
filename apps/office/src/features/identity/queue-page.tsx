import { Group } from '@mantine/core';
import { DOC_TYPE_LABELS, fieldName, formatInstant } from '@single-shift/words';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { useSubmissions } from '../../data/identity.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ButtonLink } from '../../ui/links.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';

const TEXT = {
  submitted: { ja: '提出', en: 'Submitted' },
  review: { ja: '確認する', en: 'Review' },
  none: { ja: '確認待ちの書類はありません。', en: 'No IDs are waiting for review.' },
};

export function QueuePage() {
  const { t, language } = useLanguage();
  return (
    <Page title={t(PAGES.identity)}>
      <Section>
        <PagedTable
          list={useSubmissions()}
          empty={t(TEXT.none)}
          keyOf={({ worker }) => worker.id}
          columns={[
            { header: t(COMMON.worker), cell: ({ worker }) => <WorkerCell worker={worker} /> },
            {
              header: fieldName('docType', language),
              cell: ({ docType }) => t(DOC_TYPE_LABELS[docType]),
            },
            {
              header: t(TEXT.submitted),
              cell: ({ submittedAt }) => formatInstant(submittedAt, language),
            },
            {
              header: t(COMMON.actions),
              kind: 'actions',
              cell: ({ worker: { id } }) => (
                <Group>
                  <ButtonLink size="xs" to="/identity/$id" params={{ id }}>
                    {t(TEXT.review)}
                  </ButtonLink>
                </Group>
              ),
            },
          ]}
        />
      </Section>
    </Page>
  );
}
