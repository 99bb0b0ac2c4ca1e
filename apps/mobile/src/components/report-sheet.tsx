import { REPORT_KINDS, reportForm } from '@single-shift/rules';
import { REPORT_KIND_LABELS } from '@single-shift/words';
import { useSendReport } from '../data/feedback';
import { useLanguage } from '../i18n/language';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { FormChoice, FormText, useSchemaForm } from './form';
import { WriteButton } from './write-button';

export const REPORT = { ja: 'ハラスメント・けがを相談する', en: 'Report harassment or an injury' };

const TEXT = {
  who: {
    ja: '読めるのは紹介所の管理者だけです。勤務先や担当者には表示されません。緊急のときは110番・119番へ。',
    en: "Only the agency's admins can read this, not the venue or your coordinator. In an emergency, call 110 or 119.",
  },
  what: { ja: '何がありましたか', en: 'What happened' },
  send: { ja: '非公開で送る', en: 'Send in private' },
};

export function ReportSheet({
  applicationId,
  onClose,
}: {
  applicationId: string;
  onClose: () => void;
}) {
  const { t } = useLanguage();
  const report = useSendReport(applicationId);
  const { control, submitWith } = useSchemaForm(reportForm, { body: '' });
  const submit = submitWith((values) => report.mutateAsync(values).then(onClose));
  return (
    <Sheet
      title={t(REPORT)}
      onClose={onClose}
      footer={<WriteButton label={t(TEXT.send)} write={report} onPress={submit} />}
    >
      <Text quiet>{t(TEXT.who)}</Text>
      <FormChoice
        control={control}
        name="kind"
        options={REPORT_KINDS}
        labelOf={(kind) => t(REPORT_KIND_LABELS[kind])}
      />
      <FormText control={control} name="body" label={t(TEXT.what)} multiline numberOfLines={4} />
    </Sheet>
  );
}
