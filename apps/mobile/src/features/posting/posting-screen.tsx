import type { Application, Posting } from '@single-shift/api-client';
import { router, useLocalSearchParams } from 'expo-router';
import { ApplicationTags } from '../../components/application-tags';
import { Changes } from '../../components/changes';
import { NoDataYet } from '../../components/query-view';
import type { Freshness } from '../../components/offline-banner';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useActiveApplications } from '../../data/applications';
import { usePosting } from '../../data/postings';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { ApplyFooter } from './apply-footer';
import { ApplySeveralSheet } from './apply-several-sheet';
import { ApplySheet } from './apply-sheet';
import { FavouriteButton } from './favourite-button';
import { OtherDates } from './other-dates';
import { PostingDetails } from './posting-details';
import { ShareButton } from './share-button';
import { useChosenDates } from './use-chosen-dates';

const TEXT = {
  dayCard: { ja: '当日の案内を見る', en: 'Open the shift day card' },
  applied: { ja: '応募の状況を見る', en: 'See your application' },
  withThis: (count: number) => ({
    ja: `この日とほか${count}件に応募する`,
    en: `Apply for this date and ${count} more`,
  }),
  withoutThis: (count: number) => ({
    ja: `選んだ${count}件に応募する`,
    en: count === 1 ? 'Apply for the other date' : `Apply for ${count} other dates`,
  }),
};

function OwnApplicationButton({ application }: { application: Application }) {
  const { t } = useLanguage();
  return application.status === 'confirmed' ? (
    <Button label={t(TEXT.dayCard)} onPress={() => router.navigate(`/day/${application.id}`)} />
  ) : (
    <Button
      kind="secondary"
      label={t(TEXT.applied)}
      onPress={() => router.navigate('/shifts?section=applied')}
    />
  );
}

function LoadedPosting({ posting, source }: { posting: Posting; source: Freshness }) {
  const { t } = useLanguage();
  const own = useActiveApplications().find(({ postingId }) => postingId === posting.id);
  const dates = useChosenDates(posting);
  const { tickedIds, applying } = dates;

  const several = dates.includesThis ? TEXT.withThis : TEXT.withoutThis;
  const footer =
    tickedIds.length > 0 ? (
      <WriteButton label={t(several(tickedIds.length))} onPress={dates.startApplying} />
    ) : own ? (
      <OwnApplicationButton application={own} />
    ) : (
      <ApplyFooter posting={posting} onApply={dates.startApplying} />
    );
  const actions = (
    <>
      {own && <ApplicationTags application={own} />}
      <FavouriteButton posting={posting} />
      <ShareButton posting={posting} />
    </>
  );
  return (
    <Screen source={source} actions={actions} footer={footer}>
      {own && <Changes application={own} />}
      <PostingDetails posting={posting}>
        <OtherDates dates={dates.others} tickedIds={tickedIds} onChange={dates.tick} />
      </PostingDetails>
      {applying.length > 1 ? (
        <ApplySeveralSheet postings={applying} onClose={dates.stopApplying} />
      ) : (
        applying[0] && <ApplySheet posting={applying[0]} onClose={dates.stopApplying} />
      )}
    </Screen>
  );
}

export function PostingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePosting(id);
  if (query.data) return <LoadedPosting key={id} posting={query.data} source={query} />;
  return (
    <Screen source={query}>
      <NoDataYet query={query} />
    </Screen>
  );
}
