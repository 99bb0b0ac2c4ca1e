import type { Application } from '@single-shift/api-client';
import { takesDayNotices, workerMayCancel } from '@single-shift/rules';
import { describeRefusal } from '@single-shift/words';
import { useState } from 'react';
import { useCancel, useWithdraw } from '../data/applications';
import { useNow } from '../data/clock';
import { useLanguage } from '../i18n/language';
import { Callout } from '../ui/callout';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { AbsenceSheet } from './absence-sheet';
import { AgencyContact } from './agency-contact';
import { ConfirmSheet } from './confirm-sheet';
import { ShiftSummary } from './shift-summary';
import { WriteButton } from './write-button';

const WITHDRAW = {
  open: { ja: '応募を取り下げる', en: 'Withdraw' },
  title: { ja: '応募を取り下げますか？', en: 'Withdraw your application?' },
  note: {
    ja: '空きがあれば、あとでもう一度応募できます。',
    en: 'You can apply again while there is room.',
  },
  action: { ja: '取り下げる', en: 'Yes, withdraw' },
};
const CANCEL = {
  open: { ja: 'シフトをキャンセルする', en: 'Cancel shift' },
  title: { ja: 'シフトをキャンセルしますか？', en: 'Cancel this shift?' },
  note: {
    ja: 'あなたの枠は、ほかの方に開放されます。',
    en: 'Your place will be offered to others.',
  },
  action: { ja: 'キャンセルする', en: 'Yes, cancel' },
};
const ABSENCE = { ja: '欠勤を連絡する', en: 'Report an absence' };

interface Props {
  application: Application;
}

function LeaveSheet({ application, onClose }: Props & { onClose: () => void }) {
  const { t } = useLanguage();
  const [withdraw, cancel] = [useWithdraw(application.id), useCancel(application.id)];
  const [text, write] = application.status === 'applied' ? [WITHDRAW, withdraw] : [CANCEL, cancel];
  return (
    <ConfirmSheet
      danger
      title={t(text.title)}
      action={t(text.action)}
      write={write}
      onClose={onClose}
    >
      <Card>
        <ShiftSummary posting={application.posting} />
      </Card>
      <Text quiet>{t(text.note)}</Text>
    </ConfirmSheet>
  );
}

/** The way out of a shift that is still to come: withdraw, cancel, or contact the agency. */
export function LeaveShift({ application }: Props) {
  const { t, language } = useLanguage();
  const now = useNow();
  const [sheet, setSheet] = useState<'leave' | 'absence'>();
  const close = () => setSheet(undefined);
  const { status, posting, dayNotice } = application;

  // The change itself offers the way out.
  if (application.awaitsAcceptance) return null;

  if (status === 'applied' || (status === 'confirmed' && workerMayCancel(posting.startsAt, now))) {
    return (
      <>
        <WriteButton
          kind="link"
          label={t((status === 'applied' ? WITHDRAW : CANCEL).open)}
          onPress={() => setSheet('leave')}
        />
        {sheet === 'leave' && <LeaveSheet application={application} onClose={close} />}
      </>
    );
  }
  if (status !== 'confirmed' || application.clockedInAt || !takesDayNotices(posting, now))
    return null;
  return (
    <>
      <Callout tone="plain" text={describeRefusal({ code: 'too_late_to_cancel' }, language)} />
      <AgencyContact />
      {dayNotice?.kind !== 'absence' && (
        <WriteButton kind="link" label={t(ABSENCE)} onPress={() => setSheet('absence')} />
      )}
      {sheet === 'absence' && <AbsenceSheet applicationId={application.id} onClose={close} />}
    </>
  );
}
