import type { Posting } from '@single-shift/api-client';
import { refusalToWait } from '@single-shift/rules';
import { describeRefusal, formatInstant } from '@single-shift/words';
import { PlaceInLine } from '../../components/place-in-line';
import { WriteButton } from '../../components/write-button';
import { useNow } from '../../data/clock';
import { useCandidate } from '../../data/schedule';
import { useJoinLine, useWaitlist } from '../../data/waitlist';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Text } from '../../ui/text';
import { useRefusalOf } from './use-refusal';

const TEXT = {
  deadline: (time: string) => ({
    ja: `応募締切 ${time} · 履歴書・面接なし`,
    en: `Apply by ${time} · No résumé or interview`,
  }),
  wait: { ja: 'キャンセル待ちをする', en: 'Join the waitlist' },
  apply: { ja: 'このシフトに応募する', en: 'Apply for this shift' },
};

export function ApplyFooter({ posting, onApply }: { posting: Posting; onApply: () => void }) {
  const { t, language } = useLanguage();
  const now = useNow();
  const candidate = useCandidate();
  const refusal = useRefusalOf()(posting);
  const entry = useWaitlist().data?.items.find(({ postingId }) => postingId === posting.id);
  const join = useJoinLine(posting.id);
  const mayWait = !entry && candidate && refusalToWait({ ...candidate, posting }, now) === null;
  return (
    <>
      {entry && <PlaceInLine entry={entry} />}
      {entry && (!refusal || refusal.code === 'full') ? null : refusal ? (
        <Callout tone="notice" text={describeRefusal(refusal, language)} />
      ) : (
        <Text size="small" quiet center>
          {t(TEXT.deadline(formatInstant(posting.deadline, language)))}
        </Text>
      )}
      <WriteButton label={t(TEXT.apply)} disabled={refusal !== null} onPress={onApply} />
      {mayWait && (
        <WriteButton kind="secondary" label={t(TEXT.wait)} write={join} onPress={join.mutate} />
      )}
    </>
  );
}
