import type { EarningsSummary } from '@single-shift/api-client';
import { dotted, formatDay, formatYen } from '@single-shift/words';
import { router } from 'expo-router';
import { useState } from 'react';
import { WriteButton } from '../../components/write-button';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { ZapIcon } from '../../ui/icons';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { PayoutSheet } from './payout-sheet';

const TEXT = {
  getPaid: { ja: '今日受け取る', en: 'Get paid today' },
  noFee: { ja: '手数料なし', en: 'No fee' },
  afterFee: (yen: string) => ({ ja: `手数料 ${yen} を引いた額`, en: `After a ${yen} fee` }),
  payday: (day: string) => ({ ja: `次の給料日は${day}`, en: `Next payday ${day}` }),
  unpaid: (yen: string) => ({
    ja: `未払いの給与は合計 ${yen}（税引前）`,
    en: `${yen} unpaid in all, before tax`,
  }),
};

/** What a worker can put right in the app. */
const FIRST_STEPS: Partial<Record<string, '/identity' | '/bank-account'>> = {
  identity_required: '/identity',
  bank_account_required: '/bank-account',
};

export function OfferCard({
  summary: { today: offer, nextPayday, unpaidYen },
}: {
  summary: EarningsSummary;
}) {
  const { t, language } = useLanguage();
  const { onHero, quietOnHero } = useTheme().colors;
  const [isConfirming, setIsConfirming] = useState(false);
  const firstStep = offer.refusal && FIRST_STEPS[offer.refusal.code];
  const obstacle = firstStep ? null : offer.refusal;

  const notes = [
    dotted(
      offer.netYen > 0 && t(offer.feeYen > 0 ? TEXT.afterFee(formatYen(offer.feeYen)) : TEXT.noFee),
      t(TEXT.payday(formatDay(nextPayday, language))),
    ),
    unpaidYen > offer.amountYen && t(TEXT.unpaid(formatYen(unpaidYen))),
    obstacle?.detail,
  ];
  return (
    <Card hero>
      <Text color={quietOnHero}>{t(COMMON.availableToday)}</Text>
      <Text size="display" color={onHero}>
        {formatYen(Math.max(0, offer.netYen))}
      </Text>
      <Text size="small" color={quietOnHero}>
        {notes.filter(Boolean).join('\n')}
      </Text>
      <WriteButton
        kind="pay"
        icon={ZapIcon}
        label={t(TEXT.getPaid)}
        disabled={obstacle !== null}
        onPress={() => (firstStep ? router.push(firstStep) : setIsConfirming(true))}
      />
      {isConfirming && <PayoutSheet offer={offer} onClose={() => setIsConfirming(false)} />}
    </Card>
  );
}
