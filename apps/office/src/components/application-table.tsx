import { Checkbox, Group } from '@mantine/core';
import type { StaffApplication } from '@single-shift/api-client';
import { fullName } from '@single-shift/rules';
import {
  dotted,
  END_CAUSE_LABELS,
  formatInstant,
  formatYen,
  PAYSLIP_LABELS,
} from '@single-shift/words';
import { useMay } from '../data/session.ts';
import type { Paged } from '../data/use-paged.ts';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { TwoLines } from '../ui/page.tsx';
import { PagedTable } from '../ui/paged-table.tsx';
import { ApplicationActions } from './application-actions.tsx';
import { BulkDecisionBar } from './bulk-decision-bar.tsx';
import { EXPERIENCE, ExperienceCell } from './experience-cell.tsx';
import { PostingCell } from './posting-cell.tsx';
import { ApplicationTag, DayNoticeTag } from './status-tags.tsx';
import { useBulkDecision } from './use-bulk-decision.ts';
import { WorkerCell } from './worker-cell.tsx';

const expires = (time: string) => ({ ja: `期限 ${time}`, en: `Expires ${time}` });

const NOTES = {
  asked: { ja: '前日確認に未回答', en: 'Has not reconfirmed' },
  coming: { ja: '前日確認済み', en: 'Reconfirmed' },
  excused: { ja: 'やむを得ない欠勤', en: 'Excused' },
  documents: { ja: '書類の確認待ち', en: 'Documents to see' },
  acceptance: { ja: '変更に未回答', en: 'Change not yet accepted' },
};

function StatusCell({ application }: { application: StaffApplication }) {
  const { t, language } = useLanguage();
  const { status, endCause, approvedYen, compensationYen, dayNotice } = application;
  const under = dotted(
    status === 'applied' && t(expires(formatInstant(application.expiresAt, language))),
    endCause && t(END_CAUSE_LABELS[endCause]),
    application.endReason,
    approvedYen !== null && formatYen(approvedYen),
    compensationYen !== null &&
      `${t(PAYSLIP_LABELS.compensationYen)} ${formatYen(compensationYen)}`,
    application.documentsNeeded.length > 0 && t(NOTES.documents),
    status === 'confirmed' && application.reconfirmation && t(NOTES[application.reconfirmation]),
    application.excused && t(NOTES.excused),
    application.awaitsAcceptance && t(NOTES.acceptance),
  );
  return (
    <TwoLines under={under}>
      <ApplicationTag status={status} />{' '}
      {status === 'confirmed' && dayNotice && <DayNoticeTag notice={dayNotice} />}
    </TwoLines>
  );
}

interface Props {
  list: Paged<StaffApplication>;
  empty: string;
  /** The page is about this, so its column would only repeat. */
  about?: 'posting' | 'worker';
}

export function ApplicationTable({ list, empty, about }: Props) {
  const { t } = useLanguage();
  const may = useMay();
  const bulk = useBulkDecision(about !== 'worker' && may('coordinator') ? list.items : []);
  const nameCell = (application: StaffApplication) => (
    <Group gap="sm" wrap="nowrap">
      {bulk.waiting.length > 1 && application.status === 'applied' && (
        <Checkbox
          aria-label={fullName(application.worker)}
          checked={bulk.ticked.includes(application)}
          onChange={({ target }) => bulk.tick(application.id, target.checked)}
        />
      )}
      <WorkerCell worker={application.worker} on={application.posting.date} />
    </Group>
  );
  return (
    <>
      <BulkDecisionBar bulk={bulk} />
      <PagedTable
        list={list}
        empty={empty}
        keyOf={(application) => application.id}
        columns={[
          about !== 'worker' && {
            header: t(COMMON.worker),
            cell: nameCell,
          },
          about !== 'worker' && {
            header: t(EXPERIENCE),
            cell: ({ worker }) => <ExperienceCell worker={worker} />,
          },
          about !== 'posting' && {
            header: t(COMMON.shift),
            cell: ({ posting }) => <PostingCell posting={posting} />,
          },
          {
            header: t(COMMON.status),
            cell: (application) => <StatusCell application={application} />,
          },
          may('coordinator') && {
            header: t(COMMON.actions),
            kind: 'actions',
            cell: (application) => <ApplicationActions application={application} />,
          },
        ]}
      />
    </>
  );
}
