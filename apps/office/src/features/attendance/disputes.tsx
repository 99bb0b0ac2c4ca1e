import { Group, Text } from '@mantine/core';
import type { OpenDispute } from '@single-shift/api-client';
import { fullName } from '@single-shift/rules';
import { describeTimes, dotted } from '@single-shift/words';
import { PostingCell } from '../../components/posting-cell.tsx';
import { ReasonDialog } from '../../components/reason-dialog.tsx';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { refuseDispute, upholdDispute, useDisputes } from '../../data/attendance.ts';
import { useMay } from '../../data/session.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ConfirmDialog } from '../../ui/form-dialog.tsx';
import { Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';

const TEXT = {
  title: { ja: '勤務時間の申し立て', en: 'Disputed hours' },
  recorded: { ja: '記録', en: 'Recorded' },
  claimed: { ja: '本人の申告', en: 'They say' },
  uphold: { ja: '申告どおり訂正', en: 'Uphold' },
  refuse: { ja: '記録のまま', en: 'Refuse' },
  refuseNote: {
    ja: '記録を変えず、理由を本人に伝えます。',
    en: 'The recorded hours stand, and the worker is told why.',
  },
};

export function Disputes() {
  const { t, language } = useLanguage();
  const may = useMay();
  const list = useDisputes();
  if (list.items.length === 0) return null;
  const actions = (dispute: OpenDispute) => (
    <Group gap={6} wrap="nowrap">
      <ReasonDialog
        label={t(TEXT.refuse)}
        note={t(TEXT.refuseNote)}
        send={(values) => refuseDispute(dispute.id, values)}
      />
      <ConfirmDialog
        label={t(TEXT.uphold)}
        button={{ size: 'xs' }}
        run={() => upholdDispute(dispute.id)}
      >
        <Text>
          {dotted(fullName(dispute.application.worker), describeTimes(dispute, language))}
        </Text>
      </ConfirmDialog>
    </Group>
  );
  return (
    <Section title={t(TEXT.title)}>
      <PagedTable
        list={list}
        empty=""
        keyOf={({ id }) => id}
        columns={[
          {
            header: t(COMMON.worker),
            cell: ({ application }) => <WorkerCell worker={application.worker} />,
          },
          {
            header: t(COMMON.shift),
            cell: ({ application }) => (
              <PostingCell posting={application.posting} to="/attendance/$id" />
            ),
          },
          {
            header: t(TEXT.recorded),
            cell: ({ recorded }) => recorded && describeTimes(recorded, language),
          },
          {
            header: t(TEXT.claimed),
            cell: (dispute) => (
              <TwoLines under={dispute.reason}>
                <b>{describeTimes(dispute, language)}</b>
              </TwoLines>
            ),
          },
          may('coordinator') && { header: t(COMMON.actions), kind: 'actions', cell: actions },
        ]}
      />
    </Section>
  );
}
