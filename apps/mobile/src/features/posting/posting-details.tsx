import type { Posting } from '@single-shift/api-client';
import { CATEGORY_LABELS, dotted, fieldName, formatInstant } from '@single-shift/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { HourMeters } from '../../components/hour-meters';
import { PlaceCard } from '../../components/place-card';
import { PostingTags } from '../../components/posting-tags';
import { useLanguage } from '../../i18n/language';
import { AfterFirstPaint } from '../../ui/after-first-paint';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Detail } from '../../ui/rows';
import { Heading, Text } from '../../ui/text';
import { PayCard } from './pay-card';
import { VenueRatingLine } from './venue-rating';

/** `children` stand under the time and pay. */
export function PostingDetails({ posting, children }: { posting: Posting; children: ReactNode }) {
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
      <AfterFirstPaint>
        {children}
        <HourMeters day={posting.date} onPress={() => router.push('/hours')} />
        <Card>
          {Object.entries(details).map(([field, value]) => (
            <Detail key={field} label={fieldName(field, language)} value={value} />
          ))}
        </Card>
        <VenueRatingLine venueId={posting.venueId} />
        <PlaceCard posting={posting} />
      </AfterFirstPaint>
    </>
  );
}
