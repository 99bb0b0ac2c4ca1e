import { CARD_DENOMINATIONS, POINTS_PER_CARD } from '@single-shift/rules';
import { formatPoints, formatYen } from '@single-shift/words';
import { useState } from 'react';
import { WriteButton } from '../../components/write-button';
import { useExchange } from '../../data/points';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { OneOf } from '../../ui/choices';
import { FigureRow } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const TEXT = {
  title: { ja: 'ギフトカードに交換', en: 'Exchange for a gift card' },
  card: { ja: 'カードの金額', en: 'Card value' },
  cost: { ja: '使うポイント', en: 'Cost' },
  left: { ja: '交換後の残高', en: 'Balance after' },
  note: {
    ja: '事務局がコードを用意して、履歴でお知らせします。交換は取り消せません。',
    en: 'The agency sends a code, which appears under History. An exchange cannot be undone.',
  },
  confirm: (points: number) => ({
    ja: `${formatPoints(points)}を交換する`,
    en: `Exchange ${formatPoints(points)}`,
  }),
};

export function ExchangeSheet({ balance, onClose }: { balance: number; onClose: () => void }) {
  const { t } = useLanguage();
  const exchange = useExchange();
  const [points, setPoints] = useState(POINTS_PER_CARD);
  const confirm = () => exchange.mutate(points, { onSuccess: onClose });
  return (
    <Sheet
      title={t(TEXT.title)}
      onClose={onClose}
      footer={<WriteButton label={t(TEXT.confirm(points))} write={exchange} onPress={confirm} />}
    >
      <OneOf
        label={t(TEXT.card)}
        options={CARD_DENOMINATIONS.filter((each) => each <= Math.max(balance, points))}
        labelOf={formatYen}
        value={points}
        onChange={setPoints}
      />
      <Card>
        <FigureRow label={t(TEXT.cost)} value={formatPoints(-points)} />
        <FigureRow total label={t(TEXT.left)} value={formatPoints(Math.max(0, balance - points))} />
      </Card>
      <Text quiet>{t(TEXT.note)}</Text>
    </Sheet>
  );
}
