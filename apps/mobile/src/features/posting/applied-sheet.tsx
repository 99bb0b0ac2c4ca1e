import type { Application } from '@single-shift/api-client';
import { CATEGORY_LABELS } from '@single-shift/words';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { DocumentsNote } from '../../components/documents-note';
import { useSuggestedTraining } from '../../data/training';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { GraduationCapIcon } from '../../ui/icons';
import { Sheet } from '../../ui/sheet';

const TEXT = {
  train: (category: string) => ({
    ja: `${category}のお仕事ははじめてですね。勤務の前に研修を受けると安心です。`,
    en: `This is your first shift of this kind (${category}). A training session beforehand will help.`,
  }),
  seeTraining: { ja: '研修を見る', en: 'See training' },
  seeShifts: { ja: 'マイシフトを見る', en: 'Go to My shifts' },
};

interface Props {
  application: Application;
  onClose: () => void;
  /** How it went. */
  children: ReactNode;
}

/** Follows an application, with what to do next. */
export function AppliedSheet({ application, onClose, children }: Props) {
  const { t } = useLanguage();
  const { posting, status } = application;
  const isFirstTime = useSuggestedTraining().data?.categories.includes(posting.category);

  function leaveFor(href: Href): void {
    onClose();
    router.navigate(href);
  }
  const footer = (
    <Button label={t(TEXT.seeShifts)} onPress={() => leaveFor(`/shifts?section=${status}`)} />
  );
  return (
    <Sheet title={posting.title} onClose={onClose} footer={footer}>
      {children}
      <DocumentsNote application={application} />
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
