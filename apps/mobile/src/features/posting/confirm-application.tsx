import type { Posting } from '@single-shift/api-client';
import { workerMayCancel } from '@single-shift/rules';
import { dotted, formatShiftTime } from '@single-shift/words';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { WriteButton } from '../../components/write-button';
import { useNow } from '../../data/clock';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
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
  apply: { ja: '応募する', en: 'Apply' },
};

interface Props {
  postings: Posting[];
  apply: UseMutationResult<unknown, Error, void>;
  onClose: () => void;
  /** What is applied for. */
  children: ReactNode;
}

export function ConfirmApplication({ postings, apply, onClose, children }: Props) {
  const { t, language } = useLanguage();
  const now = useNow();
  const imminent = postings.filter(({ startsAt }) => !workerMayCancel(startsAt, now));
  const waitsForAgency = postings.every((posting) => posting.autoConfirm === 'off');
  return (
    <Sheet
      title={t(TEXT.title)}
      onClose={onClose}
      footer={<WriteButton label={t(TEXT.apply)} write={apply} onPress={apply.mutate} />}
    >
      <Card>{children}</Card>
      <Text quiet>{t(waitsForAgency ? TEXT.terms : TEXT.atOnce)}</Text>
      {imminent.length < postings.length && <Text quiet>{t(TEXT.mayCancel)}</Text>}
      {imminent.map((posting) => (
        <Callout
          key={posting.id}
          tone="notice"
          text={dotted(
            postings.length > 1 && formatShiftTime(posting, language),
            t(TEXT.mayNotCancel),
          )}
        />
      ))}
    </Sheet>
  );
}
