import type { OwnTrainingSession } from '@single-shift/api-client';
import { overlapRefusal } from '@single-shift/rules';
import {
  describeRefusal,
  dotted,
  describeSession,
  prefectureName,
  TRAINING_STATUS_LABELS,
} from '@single-shift/words';
import { useState } from 'react';
import { CardHeading } from '../../components/card-heading';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { WriteButton } from '../../components/write-button';
import { useSchedule } from '../../data/schedule';
import { useNow } from '../../data/clock';
import { useBookTraining, useCancelTraining } from '../../data/training';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

const TEXT = {
  seats: (free: number, capacity: number) => ({
    ja: `残り${free}席 / 定員${capacity}名`,
    en: `${free} of ${capacity} seats left`,
  }),
  book: { ja: '予約する', en: 'Book a seat' },
  cancel: { ja: '予約を取り消す', en: 'Cancel booking' },
  cancelTitle: { ja: '予約を取り消しますか？', en: 'Give up your seat?' },
  cancelAction: { ja: '取り消す', en: 'Yes, cancel' },
};

interface Props {
  session: OwnTrainingSession;
}

function SeatAction({ session, when }: Props & { when: string }) {
  const { t, language } = useLanguage();
  const [book, cancel] = [useBookTraining(session.id), useCancelTraining(session.id)];
  const heldTimes = useSchedule().data?.heldTimes ?? [];
  const [isCancelling, setIsCancelling] = useState(false);

  if (session.status === 'booked') {
    return (
      <>
        <WriteButton kind="link" label={t(TEXT.cancel)} onPress={() => setIsCancelling(true)} />
        {isCancelling && (
          <ConfirmSheet
            danger
            title={t(TEXT.cancelTitle)}
            action={t(TEXT.cancelAction)}
            write={cancel}
            onClose={() => setIsCancelling(false)}
          >
            <Text>{dotted(when, session.place)}</Text>
          </ConfirmSheet>
        )}
      </>
    );
  }
  const others = heldTimes.filter((held) => held.subjectId !== session.id);
  const refusal =
    session.booked >= session.capacity
      ? ({ code: 'session_full' } as const)
      : overlapRefusal(session, others);
  if (refusal) return <Callout tone="notice" text={describeRefusal(refusal, language)} />;
  return <WriteButton kind="secondary" label={t(TEXT.book)} write={book} onPress={book.mutate} />;
}

export function SessionCard({ session }: Props) {
  const { t, language } = useLanguage();
  const now = useNow();
  const { category, startsAt, status, capacity } = session;
  const { title, when } = describeSession(session, language);
  return (
    <Card>
      <CardHeading
        category={category}
        title={title}
        subtitle={dotted(prefectureName(session.prefecture, language), session.place)}
      />
      <Text size="large" bold>
        {when}
      </Text>
      {session.notes ? <Text quiet>{session.notes}</Text> : null}
      <Row gap="xs" wrap>
        {status && status !== 'cancelled' && (
          <Tag tone="good" label={t(TRAINING_STATUS_LABELS[status])} />
        )}
        <Tag tone="plain" label={t(TEXT.seats(capacity - session.booked, capacity))} />
      </Row>
      {new Date(startsAt) > now && <SeatAction key={session.id} session={session} when={when} />}
    </Card>
  );
}
