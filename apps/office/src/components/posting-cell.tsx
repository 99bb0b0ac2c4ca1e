import type { Posting } from '@single-shift/api-client';
import { dotted, formatShiftTime } from '@single-shift/words';
import { useLanguage } from '../i18n/language.ts';
import { TextLink } from '../ui/links.tsx';
import { TwoLines } from '../ui/page.tsx';
import { EventLink } from './event-link.tsx';

export function PostingCell({
  posting,
  to = '/postings/$id',
}: {
  posting: Posting;
  to?: '/postings/$id' | '/attendance/$id';
}) {
  const { language } = useLanguage();
  return (
    <TwoLines
      under={
        <>
          {dotted(formatShiftTime(posting, language), posting.venueName)}
          <EventLink posting={posting} />
        </>
      }
    >
      <TextLink to={to} params={{ id: posting.id }}>
        {posting.title}
      </TextLink>
    </TwoLines>
  );
}
