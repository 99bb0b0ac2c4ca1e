import type { Earning } from '@single-shift/api-client';
import { disputeForm, timeOf, withTimesOfDay } from '@single-shift/rules';
import { describeTimes, dotted } from '@single-shift/words';
import { useState } from 'react';
import { FormText, useSchemaForm } from '../../components/form';
import { WriteButton } from '../../components/write-button';
import { useDispute } from '../../data/pay';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { ClockAlertIcon } from '../../ui/icons';
import { LinkRow } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const TEXT = {
  open: { ja: '勤務時間が違うとき', en: 'These hours are wrong' },
  note: {
    ja: '実際の時間を入力してください。承認済みの給与は、確認中も受け取れます。',
    en: 'Enter the hours that you worked. The approved pay stays available meanwhile.',
  },
  break: { ja: '休憩（分）', en: 'Break (minutes)' },
  send: { ja: '事務局に申し立てる', en: 'Ask the agency to check' },
};

const OUTCOMES = {
  open: { tone: 'info', ja: '事務局が確認中です', en: 'The agency is checking your hours' },
  upheld: { tone: 'good', ja: '申し立てのとおり訂正しました', en: 'Corrected as you asked' },
  refused: { tone: 'notice', ja: '記録のままとなりました', en: 'The recorded hours stand' },
} as const;

interface Recorded {
  applicationId: string;
  startsAt: string;
  endsAt: string;
  breakMinutes: number | null;
}

function DisputeSheet({ recorded, onClose }: { recorded: Recorded; onClose: () => void }) {
  const { t } = useLanguage();
  const dispute = useDispute(recorded.applicationId);
  const { control, submitWith } = useSchemaForm(withTimesOfDay(recorded, disputeForm), {
    checkIn: timeOf(recorded.startsAt),
    checkOut: timeOf(recorded.endsAt),
    breakMinutes: recorded.breakMinutes,
    reason: '',
  });
  const submit = submitWith((claim) => dispute.mutateAsync(claim).then(onClose));
  return (
    <Sheet
      title={t(TEXT.open)}
      onClose={onClose}
      footer={<WriteButton label={t(TEXT.send)} write={dispute} onPress={submit} />}
    >
      <Text quiet>{t(TEXT.note)}</Text>
      <FormText control={control} name="checkIn" inputMode="numeric" />
      <FormText control={control} name="checkOut" inputMode="numeric" />
      <FormText control={control} name="breakMinutes" label={t(TEXT.break)} inputMode="numeric" />
      <FormText control={control} name="reason" multiline />
    </Sheet>
  );
}

export function Dispute({
  earning: { applicationId, checkIn, checkOut, breakMinutes, dispute },
}: {
  earning: Earning;
}) {
  const { t, language } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  if (!checkIn || !checkOut) return null;
  return (
    <>
      {dispute && (
        <Callout
          tone={OUTCOMES[dispute.status].tone}
          text={dotted(
            t(OUTCOMES[dispute.status]),
            dispute.answer ?? describeTimes(dispute, language),
          )}
        />
      )}
      {dispute?.status !== 'open' && (
        <LinkRow icon={ClockAlertIcon} label={t(TEXT.open)} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <DisputeSheet
          recorded={{ applicationId, startsAt: checkIn, endsAt: checkOut, breakMinutes }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
