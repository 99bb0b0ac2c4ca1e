import { dayOf } from '@single-shift/rules';
import { router } from 'expo-router';
import { HourMeters } from '../../components/hour-meters';
import { PagedList } from '../../components/paged-list';
import { Screen } from '../../components/screen';
import { useNow } from '../../data/clock';
import { useViewer } from '../../data/me';
import { useSuggestions } from '../../data/suggestions';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { SearchIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Placeholder } from '../../ui/placeholder';
import { Heading } from '../../ui/text';
import { AvailablePay } from './available-pay';
import { HeaderActions } from './header-actions';
import { LocationCard } from './location-card';
import { NextShift } from './next-shift';
import { SuggestionCard } from './suggestion-card';

const TEXT = {
  greeting: (name: string) => ({ ja: `${name}さん`, en: `Hello, ${name}` }),
  suggested: { ja: 'おすすめのシフト', en: 'Suggested for you' },
  all: { ja: 'すべて見る', en: 'See all' },
  none: { ja: 'いま、おすすめのシフトはありません', en: 'Nothing to suggest right now' },
};

const openSearch = () => router.navigate('/search');

export function HomeScreen() {
  const { t } = useLanguage();
  const viewer = useViewer().data;
  const suggested = useSuggestions();
  const header = (
    <>
      <NextShift />
      <AvailablePay />
      <HourMeters day={dayOf(useNow())} onPress={() => router.push('/hours')} />
      <LocationCard />
      <Row spread>
        <Heading>{t(TEXT.suggested)}</Heading>
        <Button kind="link" label={t(TEXT.all)} onPress={openSearch} />
      </Row>
    </>
  );
  const empty = (
    <Placeholder icon={SearchIcon} title={t(TEXT.none)}>
      <Button label={t(COMMON.findShifts)} onPress={openSearch} />
    </Placeholder>
  );
  return (
    <Screen
      root
      list
      title={t(TEXT.greeting(viewer?.givenName ?? ''))}
      actions={<HeaderActions />}
      source={suggested}
    >
      <PagedList query={suggested} keyOf={(posting) => posting.id} header={header} empty={empty}>
        {(posting) => <SuggestionCard suggestion={posting} />}
      </PagedList>
    </Screen>
  );
}
