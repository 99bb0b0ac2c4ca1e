import { Group, Text } from '@mantine/core';
import type { MonthEnd } from '@single-shift/api-client';
import { formatYen, PAYOUT_HOLD_LABELS } from '@single-shift/words';
import { PhoneLink } from '../../components/phone-link.tsx';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { prepareTransfer, useLeftOvers } from '../../data/month-end.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Tag } from '../../ui/tag.tsx';

const REASONS = {
  ...PAYOUT_HOLD_LABELS,
  no_account: { ja: '口座が未登録（本人に通知済み）', en: 'No bank account, and reminded' },
};

const TEXT = {
  title: { ja: 'ファイルに入らなかった人', en: 'Left out of the file' },
  note: {
    ja: '口座が登録されるか、「支払」で保留を解除したら、もう一度実行してください。',
    en: 'Run the close again once they have an account, or their hold is cleared under Payouts.',
  },
  prepare: { ja: '支払を作る', en: 'Prepare transfer' },
  prepared: { ja: '「支払」で保留を解除してください', en: 'Now clear its hold under Payouts' },
};

export function LeftOvers({ month, status }: { month: string; status: MonthEnd['status'] }) {
  const { t } = useLanguage();
  const list = useLeftOvers(month, status);
  if (list.items.length === 0) return null;
  return (
    <Section title={t(TEXT.title)}>
      <Text size="sm" c="dimmed">
        {t(TEXT.note)}
      </Text>
      <PagedTable
        list={list}
        empty=""
        keyOf={({ worker }) => worker.id}
        columns={[
          { header: t(COMMON.worker), cell: ({ worker }) => <WorkerCell worker={worker} /> },
          {
            header: t(COMMON.status),
            cell: ({ reason }) => <Tag tone="notice">{t(REASONS[reason])}</Tag>,
          },
          { header: t(COMMON.phone), cell: ({ worker }) => <PhoneLink phone={worker.phone} /> },
          {
            header: t(COMMON.pay),
            kind: 'figure',
            cell: ({ amountYen }) => <b>{formatYen(amountYen)}</b>,
          },
          {
            header: t(COMMON.actions),
            kind: 'actions',
            cell: ({ worker, reason }) =>
              (reason === 'tax' || reason === 'account') && (
                <Group>
                  <ActionButton
                    run={() => prepareTransfer(month, worker.id)}
                    done={t(TEXT.prepared)}
                  >
                    {t(TEXT.prepare)}
                  </ActionButton>
                </Group>
              ),
          },
        ]}
      />
    </Section>
  );
}
