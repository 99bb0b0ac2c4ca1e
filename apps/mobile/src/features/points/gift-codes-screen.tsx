import { PagedList } from '../../components/paged-list';
import { Screen } from '../../components/screen';
import { useExchanges } from '../../data/points';
import { useLanguage } from '../../i18n/language';
import { GiftIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { ExchangeCard } from './exchange-card';
import { GIFT_CODES } from './text';

const NONE = { ja: '交換したギフトカードはまだありません', en: 'No gift cards yet' };

export function GiftCodesScreen() {
  const { t } = useLanguage();
  const exchanges = useExchanges();
  return (
    <Screen list title={t(GIFT_CODES)} source={exchanges}>
      <PagedList
        query={exchanges}
        keyOf={({ id }) => id}
        empty={<Placeholder icon={GiftIcon} title={t(NONE)} />}
      >
        {(exchange) => <ExchangeCard exchange={exchange} />}
      </PagedList>
    </Screen>
  );
}
