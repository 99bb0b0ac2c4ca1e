import { Group, Text } from '@mantine/core';
import type { Payout } from '@single-shift/api-client';
import {
  ACCOUNT_TYPE_LABELS,
  dotted,
  fieldName,
  formatYen,
  PAYSLIP_LABELS,
} from '@single-shift/words';
import { markFailed, markPaid, startTransfer, useTransferAccount } from '../data/payouts.ts';
import { useLanguage } from '../i18n/language.ts';
import { ActionButton } from '../ui/action-button.tsx';
import { ConfirmDialog, SMALL } from '../ui/form-dialog.tsx';
import { Facts } from '../ui/page.tsx';
import { QueryView } from '../ui/query-view.tsx';
import { PayoutHolds } from './payout-holds.tsx';
import { ReasonDialog } from './reason-dialog.tsx';

const TEXT = {
  start: { ja: '振込を始める', en: 'Start transfer' },
  details: { ja: '振込先を開く', en: 'Open transfer' },
  paid: { ja: '支払済みにする', en: 'Mark paid' },
  paidNote: {
    ja: 'お金を渡し終えてから押してください。ワーカーに「支払済み」と通知されます。',
    en: 'Only once the money has moved. The worker is told that they have been paid.',
  },
  failed: { ja: '失敗にする', en: 'Mark failed' },
  failedNote: (who: string) => ({
    ja: `${who}。お金が動いていないことを確かめてください。この給与は、もう一度申請できるようになります。`,
    en: `${who}. Make sure that no money has moved: these earnings can then be asked for again.`,
  }),
};

function TransferDetails({ payout }: { payout: Payout }) {
  const { t, language } = useLanguage();
  const name = (field: string) => fieldName(field, language);
  return (
    <QueryView query={useTransferAccount(payout.id)}>
      {(account) => (
        <Facts
          columns={2}
          facts={[
            [name('bankCode'), dotted(account.bankCode, account.bankName)],
            [name('branchCode'), dotted(account.branchCode, account.branchName)],
            [name('type'), t(ACCOUNT_TYPE_LABELS[account.type])],
            [name('number'), account.number],
            [name('holderKana'), account.holderName],
            [t(PAYSLIP_LABELS.netYen), formatYen(payout.netYen)],
          ]}
        />
      )}
    </QueryView>
  );
}

function NextStep({ payout, who }: { payout: Payout; who: string }) {
  const { t } = useLanguage();
  const isOfficeTransfer = payout.provider === null && payout.account !== null;
  if (isOfficeTransfer && payout.status === 'requested') {
    return <ActionButton run={() => startTransfer(payout.id)}>{t(TEXT.start)}</ActionButton>;
  }
  return (
    <ConfirmDialog
      label={t(isOfficeTransfer ? TEXT.details : TEXT.paid)}
      title={who}
      action={t(TEXT.paid)}
      button={payout.provider ? SMALL : { size: 'xs' }}
      run={() => markPaid(payout.id)}
    >
      {isOfficeTransfer && <TransferDetails payout={payout} />}
      <Text>{t(TEXT.paidNote)}</Text>
    </ConfirmDialog>
  );
}

export function PayoutActions({ payout }: { payout: Payout }) {
  const { t } = useLanguage();
  const who = dotted(payout.workerName, formatYen(payout.netYen));
  const isOpen = payout.settledAt === null;
  return (
    <Group gap={6}>
      {isOpen && (
        <ReasonDialog
          label={t(TEXT.failed)}
          note={t(TEXT.failedNote(who))}
          send={(values) => markFailed(payout.id, values)}
        />
      )}
      <PayoutHolds payout={payout} />
      {isOpen && payout.holds.length === 0 && <NextStep payout={payout} who={who} />}
    </Group>
  );
}
