import { MAX_POSTINGS_IN_ALERT } from '@single-shift/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { PagedList } from '../../components/paged-list';
import { PostingCard } from '../../components/posting-card';
import { Screen } from '../../components/screen';
import { useAlertedPostings } from '../../data/saved-searches';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { BellIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';

const TEXT = {
  title: { ja: '新着のシフト', en: 'New for you' },
  none: { ja: '新着のシフトはありません', en: 'Nothing is new' },
  more: {
    ja: `開始が早い${MAX_POSTINGS_IN_ALERT}件です。残りは保存した条件から見られます。`,
    en: `These are the ${MAX_POSTINGS_IN_ALERT} soonest. Open a saved search for the rest.`,
  },
};

/** The postings of one bundled alert. */
export function MatchesScreen() {
  const { t } = useLanguage();
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  const postings = useAlertedPostings(ids);
  const toSaved = (
    <Button kind="link" label={t(COMMON.alerts)} onPress={() => router.push('/alerts')} />
  );
  const isCutShort = ids?.split(',').length === MAX_POSTINGS_IN_ALERT;
  return (
    <Screen list title={t(TEXT.title)} source={postings}>
      <PagedList
        query={postings}
        keyOf={(posting) => posting.id}
        header={isCutShort && <Callout text={t(TEXT.more)}>{toSaved}</Callout>}
        empty={
          <Placeholder icon={BellIcon} title={t(TEXT.none)}>
            {toSaved}
          </Placeholder>
        }
      >
        {(posting) => <PostingCard posting={posting} />}
      </PagedList>
    </Screen>
  );
}
