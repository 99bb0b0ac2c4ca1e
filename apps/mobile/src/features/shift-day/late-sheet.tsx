import type { Application } from '@single-shift/api-client';
import { lateNoticeForm } from '@single-shift/rules';
import { formatDuration } from '@single-shift/words';
import { CallAgencyButton } from '../../components/agency-contact';
import { FormChoice, FormText, useSchemaForm } from '../../components/form';
import { WriteButton } from '../../components/write-button';
import { useReportLate } from '../../data/applications';
import { useIsOnline } from '../../data/connection';
import { useLanguage } from '../../i18n/language';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { DayContact } from './day-contact';

const DELAYS_MINUTES = [5, 10, 15, 30, 45, 60, 90, 120];

export const RUNNING_LATE = { ja: '遅刻を連絡する', en: 'Running late' };

const TEXT = {
  message: { ja: 'ひとこと（任意）', en: 'Message (optional)' },
  send: { ja: '事務局に送る', en: 'Send to the agency' },
  phoneInstead: {
    ja: '送れないときは、お電話でお知らせください。',
    en: 'If this cannot be sent, please phone instead.',
  },
};

export function LateSheet({
  application,
  onClose,
}: {
  application: Application;
  onClose: () => void;
}) {
  const { t, language } = useLanguage();
  const isOnline = useIsOnline();
  const report = useReportLate(application.id);
  const { control, submitWith } = useSchemaForm(lateNoticeForm, { minutes: 10, message: '' });
  const submit = submitWith((notice) => report.mutateAsync(notice).then(onClose));
  return (
    <Sheet
      title={t(RUNNING_LATE)}
      onClose={onClose}
      footer={<WriteButton label={t(TEXT.send)} write={report} onPress={submit} />}
    >
      {(!isOnline || report.isError) && (
        <>
          <Text>{t(TEXT.phoneInstead)}</Text>
          <CallAgencyButton />
          <DayContact contact={application.dayContact} />
        </>
      )}
      <FormChoice
        control={control}
        name="minutes"
        options={DELAYS_MINUTES}
        labelOf={(minutes) => formatDuration(minutes, language)}
      />
      <FormText control={control} name="message" label={t(TEXT.message)} />
    </Sheet>
  );
}
