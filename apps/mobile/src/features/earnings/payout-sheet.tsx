import type { EarningsSummary } from '@single-shift/api-client';
import { dayOf } from '@single-shift/rules';
import { describeAccount, formatDay, formatYen } from '@single-shift/words';
import { WriteButton } from '../../components/write-button';
import { useNow } from '../../data/clock';
import { itemsOf } from '../../data/paging';
import { usePayouts, useRequestPayout } from '../../data/pay';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { CircleCheckIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { Detail } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Amounts } from './amounts';

const TEXT = {
  title: { ja: '日払いの確認', en: 'Confirm your payout' },
  arrival: { ja: '入金の予定', en: 'Expected to arrive' },
  today: { ja: '本日中', en: 'Today' },
  afterCheck: { ja: '事務局の確認後', en: 'After a check by the agency' },
  accountCheck: {
    ja: 'この口座は、事務局が確認してから振り込みます。',
    en: 'The agency checks this account before sending money to it.',
  },
  taxToCome: {
    ja: '同じ勤務先で2か月を超えたため、給与担当が税額を計算してから振り込みます。手取りはこの金額より少なくなることがあります。',
    en: 'You have worked for one employer for over two months, so payroll works out the tax first. You may receive less than this.',
  },
  confirm: (yen: string) => ({ ja: `${yen}を受け取る`, en: `Request ${yen}` }),
  requested: (yen: string) => ({ ja: `${yen}を申請しました`, en: `${yen} requested` }),
  willTell: {
    ja: '振込が終わったらお知らせします。',
    en: 'We will tell you when it has been sent.',
  },
};

export function PayoutSheet({
  offer,
  onClose,
}: {
  offer: EarningsSummary['today'];
  onClose: () => void;
}) {
  const { t, language } = useLanguage();
  const today = dayOf(useNow());
  const payouts = usePayouts();
  const request = useRequestPayout(itemsOf(payouts.data)[0]?.id);
  const { account, taxToBeEntered, expectedOn, netYen, refusal } = offer;

  if (request.data) {
    return (
      <Sheet
        title={t(TEXT.title)}
        onClose={onClose}
        footer={<Button label={t(COMMON.done)} onPress={onClose} />}
      >
        <Placeholder
          icon={CircleCheckIcon}
          tone="good"
          title={t(TEXT.requested(formatYen(request.data.netYen)))}
          body={t(TEXT.willTell)}
        />
      </Sheet>
    );
  }
  const onDay = expectedOn === today ? t(TEXT.today) : formatDay(expectedOn, language);
  const footer = refusal ? (
    <Callout tone="notice" text={refusal.detail} />
  ) : (
    <WriteButton
      kind="pay"
      label={t(TEXT.confirm(formatYen(netYen)))}
      write={request}
      disabled={!payouts.data}
      onPress={() => request.mutate(netYen)}
    />
  );
  return (
    <Sheet title={t(TEXT.title)} onClose={onClose} footer={footer}>
      <Card>
        <Amounts {...offer} />
      </Card>
      <Card>
        <Detail
          label={t(COMMON.bankAccount)}
          value={account && describeAccount(account, language)}
        />
        <Detail
          label={t(TEXT.arrival)}
          value={taxToBeEntered || account?.needsApproval ? t(TEXT.afterCheck) : onDay}
        />
      </Card>
      {account?.needsApproval && <Callout tone="notice" text={t(TEXT.accountCheck)} />}
      {taxToBeEntered && <Callout tone="notice" text={t(TEXT.taxToCome)} />}
    </Sheet>
  );
}
