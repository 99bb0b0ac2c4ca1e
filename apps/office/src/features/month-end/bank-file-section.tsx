import { Button, Group, Text } from '@mantine/core';
import type { BankFile } from '@single-shift/api-client';
import { formatDay, formatNumber, formatYen } from '@single-shift/words';
import { DownloadIcon } from 'lucide-react';
import { useState } from 'react';
import { PayoutTable } from '../../components/payout-table.tsx';
import { ReasonDialog } from '../../components/reason-dialog.tsx';
import {
  bankFileAddress,
  markFileFailed,
  markFilePaid,
  voidBankFile,
} from '../../data/month-end.ts';
import { usePayouts } from '../../data/payouts.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ConfirmDialog } from '../../ui/form-dialog.tsx';
import { Section } from '../../ui/page.tsx';
import { Tag } from '../../ui/tag.tsx';

const STATUSES = {
  building: { tone: 'notice', ja: '作成中', en: 'Being made' },
  ready: { tone: 'info', ja: '銀行へ提出できます', en: 'Ready for the bank' },
  settling: { tone: 'notice', ja: '結果を通知中', en: 'Telling the workers' },
  settled: { tone: 'good', ja: '完了', en: 'Settled' },
  void: { tone: 'plain', ja: '無効', en: 'Void' },
} as const;

const TEXT = {
  title: (day: string) => ({ ja: `${day}の振込ファイル`, en: `Bank file for ${day}` }),
  totals: (count: number, yen: string) => ({
    ja: `${formatNumber(count)}件 ${yen}`,
    en: `${formatNumber(count)} ${count === 1 ? 'transfer' : 'transfers'}, ${yen}`,
  }),
  download: { ja: 'ダウンロード', en: 'Download' },
  paid: { ja: 'すべて支払済みにする', en: 'Mark all paid' },
  paidNote: {
    ja: '組戻しなどで届かなかった振込は、先に1件ずつ失敗にしてください。残りの全員に「支払済み」と通知されます。',
    en: 'First mark any transfer that bounced as failed. Everyone else is told that they have been paid.',
  },
  failed: { ja: 'すべて失敗にする', en: 'Mark all failed' },
  failedNote: {
    ja: 'お金が動いていないことを確かめてください。全員に通知され、給与は未払いに戻ります。',
    en: 'Make sure that no money has moved. Everyone is told, and their pay is unpaid again.',
  },
  void: { ja: '無効にする', en: 'Void' },
  voidNote: {
    ja: '銀行がこのファイルを受け付けていないことを確かめてください。同じ振込が、次の実行で新しいファイルに入ります。',
    en: 'Make sure that the bank has not taken this file. The next run puts the same transfers in a new one.',
  },
  show: { ja: '振込を表示', en: 'Show transfers' },
  none: { ja: '振込はありません。', en: 'No transfers.' },
};

function Transfers({ bankFileId }: { bankFileId: string }) {
  const { t } = useLanguage();
  return <PayoutTable list={usePayouts({ bankFileId, limit: 50 })} empty={t(TEXT.none)} />;
}

export function BankFileSection({
  file: { id, status, transferOn, transfers, netYen },
}: {
  file: BankFile;
}) {
  const { t, language } = useLanguage();
  const [isListed, setIsListed] = useState(false);
  const actions = status === 'ready' && (
    <>
      <ConfirmDialog label={t(TEXT.void)} run={() => voidBankFile(id)}>
        <Text>{t(TEXT.voidNote)}</Text>
      </ConfirmDialog>
      <ReasonDialog
        label={t(TEXT.failed)}
        note={t(TEXT.failedNote)}
        send={(values) => markFileFailed(id, values)}
      />
      <ConfirmDialog label={t(TEXT.paid)} run={() => markFilePaid(id)}>
        <Text>{t(TEXT.paidNote)}</Text>
      </ConfirmDialog>
      <Button
        size="xs"
        component="a"
        href={bankFileAddress(id)}
        download
        leftSection={<DownloadIcon size={14} />}
      >
        {t(TEXT.download)}
      </Button>
    </>
  );
  return (
    <Section title={t(TEXT.title(formatDay(transferOn, language)))} actions={actions}>
      <Group gap="sm">
        <Tag tone={STATUSES[status].tone}>{t(STATUSES[status])}</Tag>
        {transfers > 0 && <Text fw={700}>{t(TEXT.totals(transfers, formatYen(netYen)))}</Text>}
        {transfers > 0 && !isListed && (
          <Button variant="subtle" size="xs" onClick={() => setIsListed(true)}>
            {t(TEXT.show)}
          </Button>
        )}
      </Group>
      {isListed && <Transfers bankFileId={id} />}
    </Section>
  );
}
