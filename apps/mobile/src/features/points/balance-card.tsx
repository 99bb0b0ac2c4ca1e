import { POINTS_PER_CARD } from '@single-shift/rules';
import { formatPoints, formatYen } from '@single-shift/words';
import { useState } from 'react';
import { WriteButton } from '../../components/write-button';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { GiftIcon } from '../../ui/icons';
import { Meter } from '../../ui/meter';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { ExchangeSheet } from './exchange-sheet';

const TEXT = {
  balance: { ja: 'ポイント残高', en: 'Balance' },
  toGo: (points: number) => ({
    ja: `あと${points}ポイントで${formatYen(POINTS_PER_CARD)}のギフトカード`,
    en: `${points} more for a ${formatYen(POINTS_PER_CARD)} gift card`,
  }),
  ready: { ja: 'ギフトカードに交換できます', en: 'Enough for a gift card' },
  exchange: { ja: '交換する', en: 'Exchange' },
};

export function BalanceCard({ balance, canExchange }: { balance: number; canExchange: boolean }) {
  const { t } = useLanguage();
  const { onHero, quietOnHero } = useTheme().colors;
  const [isExchanging, setIsExchanging] = useState(false);
  const toGo = POINTS_PER_CARD - balance;
  const progress = t(toGo > 0 ? TEXT.toGo(toGo) : TEXT.ready);
  return (
    <>
      <Card hero>
        <Text color={quietOnHero}>{t(TEXT.balance)}</Text>
        <Text size="display" color={onHero}>
          {formatPoints(balance)}
        </Text>
        {canExchange && (
          <>
            <Meter onHero label={progress} value={balance} max={POINTS_PER_CARD} />
            <Text size="small" color={quietOnHero}>
              {progress}
            </Text>
            <WriteButton
              kind="secondary"
              icon={GiftIcon}
              label={t(TEXT.exchange)}
              disabled={toGo > 0}
              onPress={() => setIsExchanging(true)}
            />
          </>
        )}
      </Card>
      {isExchanging && <ExchangeSheet balance={balance} onClose={() => setIsExchanging(false)} />}
    </>
  );
}
