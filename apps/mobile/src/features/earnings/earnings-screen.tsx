import { router, useLocalSearchParams } from 'expo-router';
import { PagedList } from '../../components/paged-list';
import { NoDataYet } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { itemsOf } from '../../data/paging';
import { useEarnings, useEarningsSummary, usePayouts } from '../../data/pay';
import { useRefreshOnChange } from '../../data/use-refresh-on-change';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { BanknoteIcon, WalletIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { Segments } from '../../ui/segments';
import { EarningRow } from './earning-row';
import { MonthChart } from './month-chart';
import { OfferCard } from './offer-card';
import { PayoutCard } from './payout-card';
import { STATEMENTS } from './statements-screen';

const LISTS = {
  shifts: { ja: 'シフト別', en: 'Shifts' },
  payouts: { ja: '振込の履歴', en: 'Payouts' },
};

const TEXT = {
  noEarnings: { ja: '給与はまだありません', en: 'No earnings yet' },
  whenEarned: {
    ja: '勤務時間が承認されると、ここに表示されます。',
    en: 'A shift appears here once its hours are approved.',
  },
  noPayouts: { ja: '振込の履歴はまだありません', en: 'No payouts yet' },
};

export function EarningsScreen() {
  const { t } = useLanguage();
  const list = useLocalSearchParams<{ list?: string }>().list === 'payouts' ? 'payouts' : 'shifts';
  const [summary, earnings, payouts] = [useEarningsSummary(), useEarnings(), usePayouts()];

  // A payout's progress changes its shifts and what is available.
  useRefreshOnChange(itemsOf(payouts.data)[0]?.status);

  const header = summary.data && (
    <>
      <OfferCard summary={summary.data} />
      <MonthChart months={summary.data.months} />
      <Segments
        options={['shifts', 'payouts']}
        labelOf={(each) => t(LISTS[each])}
        value={list}
        onChange={(each) => router.setParams({ list: each })}
      />
    </>
  );
  return (
    <Screen
      list
      title={t(COMMON.earnings)}
      source={summary}
      actions={
        <Button kind="link" label={t(STATEMENTS)} onPress={() => router.push('/statements')} />
      }
    >
      {!header && <NoDataYet query={summary} />}
      {header && list === 'shifts' && (
        <PagedList
          query={earnings}
          keyOf={(earning) => earning.applicationId}
          header={header}
          empty={
            <Placeholder icon={WalletIcon} title={t(TEXT.noEarnings)} body={t(TEXT.whenEarned)} />
          }
        >
          {(earning) => <EarningRow earning={earning} />}
        </PagedList>
      )}
      {header && list === 'payouts' && (
        <PagedList
          query={payouts}
          keyOf={(payout) => payout.id}
          header={header}
          empty={<Placeholder icon={BanknoteIcon} title={t(TEXT.noPayouts)} />}
        >
          {(payout) => <PayoutCard payout={payout} />}
        </PagedList>
      )}
    </Screen>
  );
}
