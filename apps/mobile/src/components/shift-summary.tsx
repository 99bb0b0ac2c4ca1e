import type { Posting } from '@single-shift/api-client';
import { formatShiftTime, formatYen } from '@single-shift/words';
import { useLanguage } from '../i18n/language';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { CardHeading } from './card-heading';

/** What, where, when and how much, for the inside of a card. */
export function ShiftSummary({
  posting,
  yen = posting.estimatedYen,
}: {
  posting: Posting;
  yen?: number;
}) {
  const { language } = useLanguage();
  return (
    <>
      <CardHeading category={posting.category} title={posting.title} subtitle={posting.venueName} />
      <Row spread wrap>
        <Text size="large" bold>
          {formatShiftTime(posting, language)}
        </Text>
        <Text size="title">{formatYen(yen)}</Text>
      </Row>
    </>
  );
}
