import type { Application, Posting } from '@single-shift/api-client';
import { CATEGORY_LABELS, dotted, fieldName, formatInstant } from '@single-shift/words';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ApplicationTags } from '../../components/application-tags';
import { Changes } from '../../components/changes';
import { HourMeters } from '../../components/hour-meters';
import { PlaceCard } from '../../components/place-card';
import { PostingTags } from '../../components/posting-tags';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useActiveApplications } from '../../data/applications';
import { usePosting } from '../../data/postings';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Detail } from '../../ui/rows';
import { Heading, Text } from '../../ui/text';
import { ApplyFooter } from './apply-footer';
import { ApplySheet } from './apply-sheet';
import { PayCard } from './pay-card';
import { VenueRatingLine } from './venue-rating';

const TEXT = {
  dayCard: { ja: '当日の案内を見る', en: 'Open the shift day card' },
  applied: { ja: '応募の状況を見る', en: 'See your application' },
};

function PostingDetails({ posting }: { posting: Posting }) {
  const { t, language } = useLanguage();
  const details = {
    duties: posting.duties.join('\n'),
    dressCode: posting.dressCode,
    whatToBring: posting.whatToBring.join('\n'),
    employerName: posting.employerName,
    deadline: formatInstant(posting.deadline, language),
  };
  return (
    <>
      <PostingTags posting={posting} inFull />
      <Column gap="none">
        <Heading size="title">{posting.title}</Heading>
        <Text quiet>{dotted(posting.venueName, t(CATEGORY_LABELS[posting.category]))}</Text>
      </Column>
      <PayCard posting={posting} />
      <HourMeters day={posting.date} onPress={() => router.push('/hours')} />
      <Card>
        {Object.entries(details).map(([field, value]) => (
          <Detail key={field} label={fieldName(field, language)} value={value} />
        ))}
      </Card>
      <VenueRatingLine venueId={posting.venueId} />
      <PlaceCard posting={posting} />
    </>
  );
}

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

export function PostingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePosting(id);
  const own = useActiveApplications().find((application) => application.postingId === id);
  const [isApplying, setIsApplying] = useState(false);
  const posting = query.data;

  const footer = own ? (
    <OwnApplicationButton application={own} />
  ) : (
    posting && <ApplyFooter posting={posting} onApply={() => setIsApplying(true)} />
  );
  return (
    <Screen source={query} actions={own && <ApplicationTags application={own} />} footer={footer}>
      {own && <Changes application={own} />}
      <QueryView query={query}>{(loaded) => <PostingDetails posting={loaded} />}</QueryView>
      {isApplying && posting && (
        <ApplySheet posting={posting} onClose={() => setIsApplying(false)} />
      )}
    </Screen>
  );
}
