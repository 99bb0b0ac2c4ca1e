import type { Posting } from '@single-shift/api-client';
import { workerMayCancel } from '@single-shift/rules';
import { CATEGORY_LABELS, formatInstant } from '@single-shift/words';
import { type Href, router } from 'expo-router';
import { DocumentsNote } from '../../components/documents-note';
import { ShiftSummary } from '../../components/shift-summary';
import { WriteButton } from '../../components/write-button';
import { useApply } from '../../data/applications';
import { useNow } from '../../data/clock';
import { useSuggestedTraining } from '../../data/training';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { CircleCheckIcon, GraduationCapIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const TEXT = {
  title: { ja: '応募の確認', en: 'Confirm your application' },
  terms: {
    ja: '事務局が確認すると確定します。',
    en: 'The agency will confirm your place.',
  },
  atOnce: {
    ja: '応募すると、その場で確定することがあります。',
    en: 'This may be confirmed the moment you apply.',
  },
  mayCancel: {
    ja: '確定後のキャンセルは、開始の24時間前までです。',
    en: 'After that you can cancel up to 24 hours before the start.',
  },
  mayNotCancel: {
    ja: '開始まで24時間を切っているため、確定後はアプリでキャンセルできません。',
    en: 'It starts within 24 hours, so once it is confirmed you cannot cancel in the app.',
  },
  booked: { ja: 'シフトが確定しました', en: 'Your shift is confirmed' },
  apply: { ja: '応募する', en: 'Apply' },
  sent: { ja: '応募しました', en: 'Application sent' },
  answerBy: (time: string) => ({
    ja: `${time}までに結果をお知らせします。`,
    en: `You will have an answer by ${time}.`,
  }),
  train: (category: string) => ({
    ja: `${category}のお仕事ははじめてですね。勤務の前に研修を受けると安心です。`,
    en: `This is your first shift of this kind (${category}). A training session beforehand will help.`,
  }),
  seeTraining: { ja: '研修を見る', en: 'See training' },
  seeShifts: { ja: 'マイシフトを見る', en: 'Go to My shifts' },
};

export function ApplySheet({ posting, onClose }: { posting: Posting; onClose: () => void }) {
  const { t, language } = useLanguage();
  const now = useNow();
  const apply = useApply(posting.id);
  const isFirstTime = useSuggestedTraining().data?.categories.includes(posting.category);

  function leaveFor(href: Href): void {
    onClose();
    router.navigate(href);
  }
  if (apply.data) {
    const isBooked = apply.data.status === 'confirmed';
    return (
      <Sheet
        title={posting.title}
        onClose={onClose}
        footer={
          <Button
            label={t(TEXT.seeShifts)}
            onPress={() => leaveFor(`/shifts?section=${apply.data.status}`)}
          />
        }
      >
        <Placeholder
          icon={CircleCheckIcon}
          tone="good"
          title={t(isBooked ? TEXT.booked : TEXT.sent)}
          body={
            isBooked ? undefined : t(TEXT.answerBy(formatInstant(apply.data.expiresAt, language)))
          }
        />
        <DocumentsNote application={apply.data} />
        {isFirstTime && (
          <Callout
            icon={GraduationCapIcon}
            text={t(TEXT.train(t(CATEGORY_LABELS[posting.category])))}
          >
            <Button kind="link" label={t(TEXT.seeTraining)} onPress={() => leaveFor('/training')} />
          </Callout>
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t(TEXT.title)}
      onClose={onClose}
      footer={<WriteButton label={t(TEXT.apply)} write={apply} onPress={apply.mutate} />}
    >
      <Card>
        <ShiftSummary posting={posting} />
      </Card>
      <Text quiet>{t(posting.autoConfirm === 'off' ? TEXT.terms : TEXT.atOnce)}</Text>
      {workerMayCancel(posting.startsAt, now) ? (
        <Text quiet>{t(TEXT.mayCancel)}</Text>
      ) : (
        <Callout tone="notice" text={t(TEXT.mayNotCancel)} />
      )}
    </Sheet>
  );
}
