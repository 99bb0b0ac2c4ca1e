import type { Posting } from '@single-shift/api-client';
import { fieldName, POSTING_STATUS_LABELS } from '@single-shift/words';
import { useLanguage } from '../i18n/language';
import { Row } from '../ui/layout';
import { Tag } from '../ui/tag';

const FEW_SLOTS = 3;

const slotsLeft = (count: number) => ({ ja: `残り${count}名`, en: `${count} left` });

/** A card names the free slots only when they are few. With `inFull`, nothing is left out. */
export function PostingTags({ posting, inFull }: { posting: Posting; inFull?: boolean }) {
  const { t, language } = useLanguage();
  const free = posting.slots - posting.filled;
  return (
    <Row gap="xs" wrap>
      {posting.dailyPayOk && <Tag tone="good" label={fieldName('dailyPayOk', language)} />}
      {posting.noExperienceOk && <Tag tone="info" label={fieldName('noExperienceOk', language)} />}
      {inFull && posting.trainingRecommended && (
        <Tag tone="info" label={fieldName('trainingRecommended', language)} />
      )}
      {posting.adultsOnly && <Tag tone="plain" label={fieldName('adultsOnly', language)} />}
      {posting.status === 'open' ? (
        (inFull || free <= FEW_SLOTS) && <Tag tone="notice" label={t(slotsLeft(free))} />
      ) : (
        <Tag tone="bad" label={t(POSTING_STATUS_LABELS[posting.status])} />
      )}
    </Row>
  );
}
