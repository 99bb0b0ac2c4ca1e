import type { Payout } from '@single-shift/api-client';
import {
  describeAccount,
  dotted,
  formatInstant,
  formatYen,
  PAYOUT_HOLD_LABELS,
  PAYOUT_KIND_LABELS,
  PAYSLIP_LABELS,
} from '@single-shift/words';
import { useMay } from '../data/session.ts';
import type { Paged } from '../data/use-paged.ts';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { TextLink } from '../ui/links.tsx';
import { TwoLines } from '../ui/page.tsx';
import { type Column, PagedTable } from '../ui/paged-table.tsx';
import { PayoutActions } from './payout-actions.tsx';
import { PayoutTag } from './status-tags.tsx';

const TEXT = {
  requested: { ja: '申請', en: 'Requested' },
  automatic: { ja: '振込サービスが送金', en: 'Sent by the provider' },
};

export function PayoutTable({ list, empty }: { list: Paged<Payout>; empty: string }) {
  const { t, language } = useLanguage();
  const may = useMay();
  const figure = (line: 'amountYen' | 'taxYen' | 'feeYen'): Column<Payout> => ({
    header: t(PAYSLIP_LABELS[line]),
    kind: 'figure',
    cell: (payout) => formatYen(payout[line]),
  });
  return (
    <PagedTable
      list={list}
      empty={empty}
      keyOf={(payout) => payout.id}
      columns={[
        {
          header: t(COMMON.worker),
          cell: ({ userId, workerName, account, kind }) => (
            <TwoLines
              under={account ? describeAccount(account, language) : t(PAYOUT_KIND_LABELS[kind])}
            >
              <TextLink to="/workers/$id" params={{ id: userId }}>
                {workerName}
              </TextLink>
            </TwoLines>
          ),
        },
        {
          header: t(TEXT.requested),
          cell: ({ requestedAt, provider }) => (
            <TwoLines under={provider && t(TEXT.automatic)}>
              {formatInstant(requestedAt, language)}
            </TwoLines>
          ),
        },
        figure('amountYen'),
        figure('taxYen'),
        list.items.some((payout) => payout.feeYen > 0) && figure('feeYen'),
        {
          header: t(PAYSLIP_LABELS.netYen),
          kind: 'figure',
          cell: (payout) => <b>{formatYen(payout.netYen)}</b>,
        },
        {
          header: t(COMMON.status),
          cell: ({ status, holds, settledAt, failureReason }) => (
            <TwoLines
              under={dotted(
                ...holds.map((hold) => t(PAYOUT_HOLD_LABELS[hold])),
                settledAt && formatInstant(settledAt, language),
                failureReason,
              )}
            >
              <PayoutTag status={status} />
            </TwoLines>
          ),
        },
        may('payroll') && {
          header: t(COMMON.actions),
          kind: 'actions',
          cell: (payout) => <PayoutActions payout={payout} />,
        },
      ]}
    />
  );
}
