import { absenceNoticeForm } from '@single-shift/rules';
import { useReportAbsence } from '../data/applications';
import { useLanguage } from '../i18n/language';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { FormText, useSchemaForm } from './form';
import { WriteButton } from './write-button';

const TEXT = {
  title: { ja: '欠勤の連絡', en: 'Report an absence' },
  note: {
    ja: '事務局にすぐ通知されます。シフトは、事務局が対応するまで「確定」のままです。',
    en: 'The agency is alerted at once. The shift stays confirmed until they have dealt with it.',
  },
  reason: { ja: '理由（任意）', en: 'Reason (optional)' },
  send: { ja: '欠勤を伝える', en: 'Tell the agency' },
};

export function AbsenceSheet({
  applicationId,
  onClose,
}: {
  applicationId: string;
  onClose: () => void;
}) {
  const { t } = useLanguage();
  const report = useReportAbsence(applicationId);
  const { control, submitWith } = useSchemaForm(absenceNoticeForm, { message: '' });
  const submit = submitWith((notice) => report.mutateAsync(notice).then(onClose));
  return (
    <Sheet
      title={t(TEXT.title)}
      onClose={onClose}
      footer={<WriteButton kind="danger" label={t(TEXT.send)} write={report} onPress={submit} />}
    >
      <Text quiet>{t(TEXT.note)}</Text>
      <FormText control={control} name="message" label={t(TEXT.reason)} multiline />
    </Sheet>
  );
}
