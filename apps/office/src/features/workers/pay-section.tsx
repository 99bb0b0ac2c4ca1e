import { Text } from '@mantine/core';
import { formatYen } from '@single-shift/words';
import { PayoutTable } from '../../components/payout-table.tsx';
import { prepareCash, usePayouts } from '../../data/payouts.ts';
import { useMay } from '../../data/session.ts';
import { useEarningsSummary } from '../../data/workers.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ConfirmDialog } from '../../ui/form-dialog.tsx';
import { Section } from '../../ui/page.tsx';

const TEXT = {
  title: (yen: string) => ({ ja: `未払いの給与 ${yen}`, en: `Unpaid: ${yen}` }),
  cash: { ja: '現金で支払う', en: 'Pay in cash' },
  prepare: { ja: '支払額を計算する', en: 'Work out the payment' },
  cashNote: {
    ja: '未払いの給与すべてから税を引いた支払を作ります。現金を渡したら「支払済み」にしてください。',
    en: 'This makes a payout of all that is owed, less tax. Mark it paid once the cash has been handed over.',
  },
  none: { ja: '支払の履歴はありません。', en: 'No payouts yet.' },
};

export function PaySection({ workerId }: { workerId: string }) {
  const { t } = useLanguage();
  const may = useMay();
  const unpaidYen = useEarningsSummary(workerId).data?.unpaidYen;
  const cash = may('payroll') && (unpaidYen ?? 0) > 0 && (
    <ConfirmDialog
      label={t(TEXT.cash)}
      action={t(TEXT.prepare)}
      run={(key) => prepareCash(workerId, key)}
    >
      <Text>{t(TEXT.cashNote)}</Text>
    </ConfirmDialog>
  );
  return (
    <Section
      title={t(TEXT.title(unpaidYen === undefined ? '–' : formatYen(unpaidYen)))}
      actions={cash}
    >
      <PayoutTable list={usePayouts({ workerId, limit: 5 })} empty={t(TEXT.none)} />
    </Section>
  );
}
