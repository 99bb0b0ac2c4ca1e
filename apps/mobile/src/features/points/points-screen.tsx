import type { PointEntry } from '@single-shift/api-client';
import {
  describeRefusal,
  dotted,
  EXCHANGE_STATUS_LABELS,
  formatInstant,
  formatPoints,
  POINT_SOURCE_LABELS,
} from '@single-shift/words';
import { router } from 'expo-router';
import { PagedList } from '../../components/paged-list';
import { NoDataYet } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useAgency } from '../../data/agency';
import { itemsOf } from '../../data/paging';
import { useExchanges, usePoints, usePointsToday } from '../../data/points';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { CoinsIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Placeholder } from '../../ui/placeholder';
import { FigureRow } from '../../ui/rows';
import { Heading, Text } from '../../ui/text';
import { BalanceCard } from './balance-card';
import { EarnToday } from './earn-today';
import { ExchangeCard } from './exchange-card';
import { GIFT_CODES } from './text';

const TEXT = {
  history: { ja: '履歴', en: 'History' },
  none: { ja: 'ポイントの履歴はまだありません', en: 'No points yet' },
};

function EntryCard({ entry: { source, delta, reason, createdAt } }: { entry: PointEntry }) {
  const { t, language } = useLanguage();
  const label =
    source === 'exchange' && delta > 0
      ? EXCHANGE_STATUS_LABELS.failed
      : POINT_SOURCE_LABELS[source];
  return (
    <Card>
      <FigureRow label={t(label)} value={formatPoints(delta, { signed: true })} />
      <Text size="small" quiet>
        {dotted(formatInstant(createdAt, language), reason)}
      </Text>
    </Card>
  );
}

function HistoryHeading() {
  const { t } = useLanguage();
  const [latest] = itemsOf(useExchanges().data);
  return (
    <>
      <Row spread>
        <Heading>{t(TEXT.history)}</Heading>
        {latest && (
          <Button kind="link" label={t(GIFT_CODES)} onPress={() => router.push('/gift-codes')} />
        )}
      </Row>
      {latest && latest.status !== 'failed' && <ExchangeCard exchange={latest} />}
    </>
  );
}

export function PointsScreen() {
  const { t, language } = useLanguage();
  const [points, todayQuery] = [usePoints(), usePointsToday()];
  const today = todayQuery.data;
  const isOn = useAgency().data?.pointsEnabled ?? true;
  const header = today ? (
    <>
      <BalanceCard balance={today.balance} canExchange={isOn} />
      {isOn ? (
        <EarnToday today={today} />
      ) : (
        <Callout text={describeRefusal({ code: 'points_off' }, language)} />
      )}
      <HistoryHeading />
    </>
  ) : (
    points.data && <NoDataYet query={todayQuery} />
  );
  return (
    <Screen root list title={t(COMMON.points)} source={points}>
      <PagedList
        query={points}
        keyOf={(entry) => entry.id}
        header={header}
        empty={today ? <Placeholder icon={CoinsIcon} title={t(TEXT.none)} /> : null}
      >
        {(entry) => <EntryCard entry={entry} />}
      </PagedList>
    </Screen>
  );
}
