import type { Posting } from '@single-shift/api-client';
import { dotted, formatDay, formatDistance, formatHours, formatYen } from '@single-shift/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguage } from '../i18n/language';
import { Card } from '../ui/card';
import { ClockIcon } from '../ui/icons';
import { Row } from '../ui/layout';
import { IconLine } from '../ui/rows';
import { Text } from '../ui/text';
import { CardHeading } from './card-heading';
import { PostingTags } from './posting-tags';

const hourly = (yen: string) => ({ ja: `時給 ${yen}`, en: `${yen}/h` });

export function PostingCard({ posting, children }: { posting: Posting; children?: ReactNode }) {
  const { t, language } = useLanguage();
  const { distanceMeters } = posting;
  const subtitle = dotted(
    formatDay(posting.date, language),
    posting.venueName,
    posting.nearestStation || posting.area,
    distanceMeters !== undefined && formatDistance(distanceMeters),
  );
  return (
    <Card onPress={() => router.push(`/postings/${posting.id}`)}>
      <CardHeading category={posting.category} title={posting.title} subtitle={subtitle} />
      <Row spread wrap>
        <IconLine icon={ClockIcon}>
          <Text size="large" bold>
            {formatHours(posting, language)}
          </Text>
        </IconLine>
        <Row style={{ alignItems: 'baseline', marginLeft: 'auto' }}>
          <Text size="small" quiet>
            {t(hourly(formatYen(posting.hourlyYen)))}
          </Text>
          <Text size="title">{formatYen(posting.estimatedYen)}</Text>
        </Row>
      </Row>
      <PostingTags posting={posting} />
      {children}
    </Card>
  );
}
